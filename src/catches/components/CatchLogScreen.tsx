import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CatchList } from "@/catches/components/CatchList";
import { CatchListPlaceholder } from "@/catches/components/CatchListPlaceholder";
import { useCatches } from "@/catches/hooks/useCatches";
import { PremiumGate } from "@/premium/components/PremiumGate";
import { useAccess } from "@/premium/hooks/useAccess";
import { IconButton } from "@/ui/controls/IconButton";
import { TabScreen } from "@/ui/layout/TabScreen";

export function CatchLogScreen(): ReactNode {
  const { t } = useTranslation(["catches", "common"]);
  const access = useAccess();
  const { catches, query } = useCatches();
  const loadError = query.data ? null : query.error;

  const actions = (
    <>
      {query.data && catches.length > 0 && (
        <IconButton
          icon="share-outline"
          label={t("export.title")}
          onPress={() => router.navigate("/catch/export")}
        />
      )}
      {(access === "premium" || access === "lapsed") && (
        <IconButton
          icon="add"
          variant="primary"
          label={t("add")}
          isDisabled={access === "lapsed"}
          onPress={() => router.navigate("/catch/new")}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t("common:tabs.catches")} actions={actions}>
      <PremiumGate icon="fish" title={t("gate.title")} message={t("gate.message")}>
        {catches.length > 0 ? (
          <CatchList catches={catches} loadError={loadError} refetch={query.refetch} />
        ) : (
          <CatchListPlaceholder query={query} />
        )}
      </PremiumGate>
    </TabScreen>
  );
}
