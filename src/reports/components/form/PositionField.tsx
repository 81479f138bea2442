import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isPositionApproximate } from "@/domain/geo/accuracy";
import type { Fix } from "@/location/fix";
import { PositionRow } from "@/reports/components/PositionRow";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { Banner } from "@/ui/feedback/Banner";

export function PositionField({ fixQuery }: { fixQuery: UseQueryResult<Fix | null> }): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const fix = fixQuery.isFetching ? undefined : fixQuery.data;
  const isFixApproximate = fix ? isPositionApproximate(fix) : false;
  return (
    <Section title={t("position.title")}>
      {fix !== null && (
        <RowGroup>
          {fix ? (
            <PositionRow position={fix} />
          ) : (
            <Row
              icon="locate"
              title={t("position.locating")}
              subtitle={t("position.locatingHint")}
            />
          )}
        </RowGroup>
      )}
      {(fix === null || isFixApproximate) && (
        <Banner
          icon="location-outline"
          tone="warning"
          message={t(isFixApproximate ? "position.approximate" : "position.notFound")}
          action={{ label: t("common:actions.retry"), onPress: fixQuery.refetch }}
        />
      )}
    </Section>
  );
}
