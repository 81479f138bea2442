import { type UseMutateFunction, useMutation, useQueryClient } from "@tanstack/react-query";

import { useUserId } from "@/account/session";
import { buildUserQueryKey } from "@/api/queryKeys";
import type { Favourite } from "@/domain/favourites/favourite";
import { applyEdit, type FavouriteEdit, sendEdit } from "@/favourites/edits";
import { buildFavouritesKey } from "@/favourites/hooks/useFavourites";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { useServices } from "@/services/AppServices";
import { showToast } from "@/ui/feedback/Toast";

/** Returns a function that sends an edit, which `useFavourites` shows at once. */
export function useEditFavourites(): UseMutateFunction<null, Error, FavouriteEdit> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const userId = useUserId();
  const queryKey = buildFavouritesKey(userId);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Mutations of one scope run in sequence, so quick taps reach the server in order.
    scope: { id: "favourites" },
    mutationFn: (edit: FavouriteEdit) => sendEdit(backend, edit),
    async onSuccess(_result, edit) {
      // A refresh that started before the edit would bring back the previous list.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Favourite[]>(
        queryKey,
        (favourites) => favourites && applyEdit(favourites, edit),
      );
    },
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled(_result, _error, edit) {
      void queryClient.invalidateQueries({ queryKey });
      // The server deletes the alert rule with its favourite.
      if (edit.type === "remove") {
        void queryClient.invalidateQueries({ queryKey: buildUserQueryKey(userId, "alertRules") });
      }
    },
  });
  return mutate;
}
