import type { ReactNode } from "react";

import { PushBanner } from "@/dev/app/PushBanner";
import type { FakePhonePush } from "@/dev/fakes/fakePhonePush";
import { Root } from "@/Root";
import type { AppServices } from "@/services/AppServices";

export function DevRoot({
  services,
}: {
  services: AppServices & { push: FakePhonePush };
}): ReactNode {
  return (
    <>
      <Root services={services} />
      <PushBanner push={services.push} />
    </>
  );
}
