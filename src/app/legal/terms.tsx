import type { ReactNode } from "react";

import { LegalScreen } from "@/settings/components/LegalScreen";

export default function TermsRoute(): ReactNode {
  return <LegalScreen documentName="terms" />;
}
