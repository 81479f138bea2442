import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { formatSizes } from "@/catches/formatSize";
import type { CatchItem } from "@/catches/localCatch";
import { computeTotals } from "@/domain/catches/totals";
import { useLanguage } from "@/i18n/language";
import { StatTile, StatTileRow } from "@/ui/content/StatTile";

export function TotalTiles({ catches, year }: { catches: CatchItem[]; year: number }): ReactNode {
  const { t } = useTranslation("catches");
  const language = useLanguage();
  const totals = useMemo(() => computeTotals(catches, year), [catches, year]);
  const [maxLength] = formatSizes({ lengthCm: totals.maxLengthCm, weightG: null }, language);
  return (
    <StatTileRow>
      <StatTile icon="fish" label={t("totals.year", { year })} value={String(totals.yearCount)} />
      <StatTile icon="list" label={t("totals.species")} value={String(totals.speciesCount)} />
      <StatTile icon="trophy" label={t("totals.longest")} value="–" {...maxLength} />
    </StatTileRow>
  );
}
