import { isEntryRefused, type OutboxEntry } from "@/outbox/entry";
import { useIsOnline } from "@/ui/hooks/useIsOnline";

type EntryStatus = "refused" | "offline" | "sending" | "delayed";

export function useEntryStatus(entry: OutboxEntry): EntryStatus {
  const isOnline = useIsOnline();
  if (isEntryRefused(entry)) return "refused";
  if (!isOnline || entry.errorReason === "network") return "offline";
  return entry.errorReason === null ? "sending" : "delayed";
}
