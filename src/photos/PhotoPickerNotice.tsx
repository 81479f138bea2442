import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PhotoPickerStatus } from "@/photos/usePhotoPicker";
import { Banner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";

/** Says why the last capture gave no photo. Renders nothing after a success or a cancellation. */
export function PhotoPickerNotice({ status }: { status: PhotoPickerStatus }): ReactNode {
  const { t } = useTranslation(["photos", "common"]);
  const message = status === "cameraDenied" || status === "failed" ? t(status) : undefined;
  useAnnouncement(message);

  if (message === undefined) return null;
  if (status === "failed") return <Banner icon="alert-circle" tone="error" message={message} />;
  return (
    <Banner
      icon="camera-outline"
      message={message}
      action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
    />
  );
}
