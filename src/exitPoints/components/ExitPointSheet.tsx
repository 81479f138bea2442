import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Position } from "@/domain/geo/position";
import { ExitPointGate } from "@/exitPoints/components/ExitPointGate";
import { NewExitPoint } from "@/exitPoints/components/NewExitPoint";
import { SavedExitPoint } from "@/exitPoints/components/SavedExitPoint";
import { SheetScreen } from "@/ui/layout/SheetScreen";

type Props = { id: string | undefined; position: Position | null };

/** Edits the exit point `id`, or adds one if there is no `id`. */
export function ExitPointSheet({ id, position }: Props): ReactNode {
  const { t } = useTranslation("exitPoints");
  return (
    <SheetScreen title={t(id ? "editTitle" : "newTitle")}>
      <ExitPointGate>
        {id ? <SavedExitPoint id={id} /> : <NewExitPoint position={position} />}
      </ExitPointGate>
    </SheetScreen>
  );
}
