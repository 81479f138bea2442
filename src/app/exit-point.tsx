import type { ReactNode } from "react";

export default function ExitPointRoute(): ReactNode {
  return null;
}
