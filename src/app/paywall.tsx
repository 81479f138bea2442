import type { ReactNode } from "react";

export default function PaywallRoute(): ReactNode {
  return null;
}
