import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";

import type { Position } from "@/domain/geo/position";
import { CurrentPositionCard } from "@/exitPoints/components/CurrentPositionCard";
import { ExitPointForm } from "@/exitPoints/components/ExitPointForm";
import { PositionCard } from "@/exitPoints/components/PositionCard";
import { useCurrentFix } from "@/location/useCurrentFix";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { useAccess } from "@/premium/hooks/useAccess";

/** Adds an exit point at `position`, or at the phone's position if it is null. */
export function NewExitPoint({ position }: { position: Position | null }): ReactNode {
  const [id] = useState(() => randomUUID());
  const fixQuery = useCurrentFix(position === null);
  if (useAccess() === "lapsed") return <LapsedBanner />;

  return (
    <ExitPointForm id={id} position={position ?? fixQuery.data ?? null}>
      {position ? <PositionCard position={position} /> : <CurrentPositionCard query={fixQuery} />}
    </ExitPointForm>
  );
}
