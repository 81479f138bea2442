import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useErrorMessage } from "@/i18n/useErrorMessage";
import { showToast } from "@/ui/feedback/Toast";
import { useColors } from "@/ui/theme";

type RefetchQuery = () => Promise<{ error: unknown }>;

/** Returns a pull-to-refresh control that runs each refetch function and reports a failure. */
export function useRefreshControl(
  ...refetchFunctions: RefetchQuery[]
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    const results = await Promise.all(refetchFunctions.map((refetch) => refetch()));
    setIsRefreshing(false);
    const failure = results.find(({ error }) => error);
    if (failure) showToast(getErrorMessage(failure.error));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
