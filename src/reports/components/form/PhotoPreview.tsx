import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isPhotoExpired, MAX_PHOTO_AGE_MS } from "@/domain/reports/report";
import { useFormatters } from "@/i18n/useFormatters";
import { PhotoImage } from "@/photos/PhotoImage";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { IconButton } from "@/ui/controls/IconButton";
import { useClockSelector } from "@/ui/hooks/useNow";

type Props = { photoId: string; takenAt: number; isBusy: boolean; onRetake(): void };

export function PhotoPreview({ photoId, takenAt, isBusy, onRetake }: Props): ReactNode {
  const { t } = useTranslation(["reports", "errors"]);
  const { formatTime } = useFormatters();
  const isExpired = useClockSelector((now) => isPhotoExpired(takenAt, now));
  const deadlineText = t("photo.deadline", { time: formatTime(takenAt + MAX_PHOTO_AGE_MS) });
  return (
    <RowGroup>
      <PhotoImage id={photoId} url={null} label={t("photo.label")} style={styles.photo} />
      <Row
        title={t("photo.takenAt", { time: formatTime(takenAt) })}
        titleColor={isExpired ? "error" : "text"}
        subtitle={isExpired ? t("errors:photo-expired") : deadlineText}
        accessory={
          <IconButton
            icon="camera"
            variant={isExpired ? "primary" : "control"}
            label={t("photo.retake")}
            isDisabled={isBusy}
            onPress={onRetake}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9 } });
