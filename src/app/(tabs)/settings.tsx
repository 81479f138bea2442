import type { ReactNode } from "react";

export default function SettingsRoute(): ReactNode {
  return null;
}
