import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Station } from "@/domain/stations/station";
import { useAddFavourite } from "@/favourites/hooks/useAddFavourite";
import { useEditFavourites } from "@/favourites/hooks/useEditFavourites";
import { useFavouriteStations } from "@/favourites/hooks/useFavourites";
import { useServices } from "@/services/AppServices";
import { IconButton } from "@/ui/controls/IconButton";

type Props = {
  station: Station;
  /** Removal also deletes the station's alert rule, so it then needs a confirmation. */
  hasAlertRule: boolean;
};

export function FavouriteButton({ station, hasAlertRule }: Props): ReactNode {
  const { t } = useTranslation(["favourites", "common"]);
  const { dialogs } = useServices();
  const isFavourite = useFavouriteStations().some(({ code }) => code === station.code);
  const addFavourite = useAddFavourite(station);
  const editFavourites = useEditFavourites();

  function confirmRemoval(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t("confirmRemoval.title"),
      message: t("confirmRemoval.message"),
      confirmLabel: t("confirmRemoval.action"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
  }

  async function toggleFavourite(): Promise<void> {
    void selectionAsync();
    if (!isFavourite) return addFavourite();
    if (hasAlertRule && !(await confirmRemoval())) return;
    editFavourites({ type: "remove", stationCode: station.code });
  }

  return (
    <IconButton
      variant="plain"
      icon={isFavourite ? "star" : "star-outline"}
      color={isFavourite ? "star" : "text"}
      label={t(isFavourite ? "remove" : "add")}
      onPress={toggleFavourite}
    />
  );
}
