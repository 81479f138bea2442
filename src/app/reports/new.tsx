import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LocationGate } from "@/reports/components/form/LocationGate";
import { ReportForm } from "@/reports/components/form/ReportForm";
import { ReportsGate } from "@/reports/components/ReportsGate";

export default function NewReportRoute(): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <>
      <Stack.Screen options={{ title: t("form.title") }} />
      <ReportsGate>
        <LocationGate>
          <ReportForm />
        </LocationGate>
      </ReportsGate>
    </>
  );
}
