import { useEffect, useRef } from "react";

import type { Position } from "@/domain/geo/position";
import { isPresenceReportDue, type PresenceReport } from "@/domain/presence/presence";
import { useServices } from "@/services/AppServices";
import { useNow } from "@/ui/hooks/useNow";

/** Sends `position` at once, then every 2 min and after each 250 m. Null stops the reports. */
export function usePresenceReports(position: Position | null): void {
  const { backend } = useServices();
  const now = useNow();
  const lastReport = useRef<PresenceReport>(null);

  useEffect(() => {
    function clearLastReport(): void {
      lastReport.current = null;
    }

    if (position === null) {
      clearLastReport();
    } else if (isPresenceReportDue(lastReport.current, position, now)) {
      lastReport.current = { position, time: now };
      // After a failure, the report is due again at the next clock tick or movement.
      backend
        .call("reportPresence", { lat: position.lat, lon: position.lon })
        .catch(clearLastReport);
    }
  }, [backend, position, now]);
}
