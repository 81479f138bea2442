import type { ReactNode } from "react";

import { Banner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";

/** Shows and announces that an action had no effect. */
export function FailureBanner({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Banner icon="alert-circle" tone="error" message={message} />;
}
