import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PollutionType } from "@/domain/reports/report";
import { EmergencyCallButton } from "@/sos/components/EmergencyCallButton";
import { Card } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Text } from "@/ui/Text";

const URGENT_TYPES: PollutionType[] = ["oilFilm", "deadFish", "discharge"];

export function EmergencyAdvice({ type }: { type: PollutionType | null }): ReactNode {
  const { t } = useTranslation("reports");
  if (type === null || !URGENT_TYPES.includes(type)) return <Note>{t("emergencyAdvice")}</Note>;
  return (
    <Card>
      <Text variant="secondary">{t("emergencyAdvice")}</Text>
      <EmergencyCallButton />
    </Card>
  );
}
