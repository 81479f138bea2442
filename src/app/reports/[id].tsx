import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReportDetail } from "@/reports/components/ReportDetail";
import { ReportsGate } from "@/reports/components/ReportsGate";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

export default function ReportRoute(): ReactNode {
  const { t } = useTranslation("reports");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScrollScreen title={t("detailTitle")}>
      <ReportsGate>
        <ReportDetail reportId={id} />
      </ReportsGate>
    </ScrollScreen>
  );
}
