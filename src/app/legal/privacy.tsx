import type { ReactNode } from "react";

import { LegalScreen } from "@/settings/components/LegalScreen";

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen documentName="privacy" />;
}
