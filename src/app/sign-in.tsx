import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SignInScreen } from "@/account/components/SignInScreen";

export default function SignInRoute(): ReactNode {
  const { shouldReturn } = useLocalSearchParams();
  return <SignInScreen shouldReturn={shouldReturn === "true"} />;
}
