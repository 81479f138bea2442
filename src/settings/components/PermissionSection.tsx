import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Permission } from "@/api/usePermission";
import { useLocationPermission } from "@/location/useLocationPermission";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { Section } from "@/ui/content/Section";
import { Icon } from "@/ui/Icon";

type RowProps = { name: "notifications" | "location"; permission: Permission };

function PermissionRow({ name, permission }: RowProps): ReactNode {
  const { t } = useTranslation("settings");
  const { status, requestPermission } = permission;
  const isGranted = status === "granted";
  return (
    <Row
      icon={name}
      iconColor={status === "denied" ? "rising" : "primary"}
      title={t(`permissions.${name}.title`)}
      subtitle={status && t(`permissions.${name}.${status}`)}
      accessory={isGranted ? <Icon name="checkmark-circle" color="success" /> : undefined}
      onPress={isGranted ? openSettings : requestPermission}
    />
  );
}

export function PermissionSection(): ReactNode {
  const { t } = useTranslation("settings");
  const notificationPermission = useNotificationPermission();
  const locationPermission = useLocationPermission();
  return (
    <Section title={t("permissions.title")}>
      <RowGroup>
        <PermissionRow name="notifications" permission={notificationPermission} />
        <PermissionRow name="location" permission={locationPermission} />
      </RowGroup>
    </Section>
  );
}
