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
  // A failed report is retried at the next clock tick, because `position` changes every second.
  const lastFailureTime = useRef<number>(null);

  useEffect(() => {
    function handleFailure(): void {
      lastReport.current = null;
      lastFailureTime.current = now;
    }

    if (position === null) {
      lastReport.current = null;
    } else if (
      now !== lastFailureTime.current &&
      isPresenceReportDue(lastReport.current, position, now)
    ) {
      lastReport.current = { position, time: now };
      backend.call("reportPresence", { lat: position.lat, lon: position.lon }).catch(handleFailure);
    }
  }, [backend, position, now]);
}
