import type { ReactNode } from "react";

export default function SignInRoute(): ReactNode {
  return null;
}
