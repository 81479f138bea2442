import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import { Row } from "@/ui/content/Row";

type Props = {
  /** Null until the server has resolved the position. */
  departmentCode: string | null;
  serviceNames: string[];
};

export function RecipientRow({ departmentCode, serviceNames }: Props): ReactNode {
  const { t } = useTranslation("reports");
  if (departmentCode === null) {
    return (
      <Row
        icon="business"
        title={t("recipient.unknownTitle")}
        subtitle={t("recipient.unknownMessage")}
      />
    );
  }
  return (
    <Row
      icon="business"
      title={`${DEPARTMENT_NAMES[departmentCode]} (${departmentCode})`}
      subtitle={serviceNames.join("\n") || t("recipient.none")}
    />
  );
}
