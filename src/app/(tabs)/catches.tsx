import type { ReactNode } from "react";

export default function CatchesRoute(): ReactNode {
  return null;
}
