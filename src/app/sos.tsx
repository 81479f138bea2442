import type { ReactNode } from "react";

export default function SosRoute(): ReactNode {
  return null;
}
