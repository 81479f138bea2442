import type { ReactNode } from "react";

import { LocationGate } from "@/reports/components/form/LocationGate";
import { ReportForm } from "@/reports/components/form/ReportForm";
import { ReportsGate } from "@/reports/components/ReportsGate";

export default function NewReportRoute(): ReactNode {
  return (
    <ReportsGate>
      <LocationGate>
        <ReportForm />
      </LocationGate>
    </ReportsGate>
  );
}
