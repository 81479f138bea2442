import type { ReactNode } from "react";

export default function MapRoute(): ReactNode {
  return null;
}
