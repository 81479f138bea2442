import { useMutation } from "@tanstack/react-query";
import { getYear } from "date-fns/getYear";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useCatches } from "@/catches/hooks/useCatches";
import type { CatchItem } from "@/catches/localCatch";
import { buildCatchCsv } from "@/domain/catches/csv";
import { useLanguage } from "@/i18n/language";
import { useServices } from "@/services/AppServices";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { Banner } from "@/ui/feedback/Banner";
import { Icon } from "@/ui/Icon";
import { SheetScreen } from "@/ui/layout/SheetScreen";
import { useColors } from "@/ui/theme";

export function ExportSheet(): ReactNode {
  const { t } = useTranslation("catches");
  const colors = useColors();
  const language = useLanguage();
  const { sharing } = useServices();
  const { catches } = useCatches();
  const years = uniq(catches.map(({ caughtAt }) => getYear(caughtAt)));

  /** A null `year` selects the whole log. */
  function selectCatches(year: number | null): CatchItem[] {
    return catches.filter(({ caughtAt }) => year === null || getYear(caughtAt) === year);
  }

  const {
    mutate: shareYear,
    isPending,
    isError,
    variables: sharedYear,
  } = useMutation({
    mutationFn(year: number | null) {
      const fileName = `${t("export.fileName")}${year === null ? "" : `-${year}`}.csv`;
      return sharing.shareCsvFile(fileName, buildCatchCsv(selectCatches(year), language));
    },
  });

  return (
    <SheetScreen title={t("export.title")}>
      {isError && <Banner icon="alert-circle" tone="error" message={t("export.failed")} />}
      <RowGroup>
        {[...years, null].map((year) => (
          <Row
            key={String(year)}
            icon={year === null ? "albums-outline" : "calendar-outline"}
            title={year === null ? t("export.all") : String(year)}
            subtitle={t("export.count", { count: selectCatches(year).length })}
            accessory={
              isPending && sharedYear === year ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon name="share-outline" color="primary" />
              )
            }
            onPress={() => !isPending && shareYear(year)}
          />
        ))}
      </RowGroup>
      <Note>{t("export.note")}</Note>
    </SheetScreen>
  );
}
