import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { PhotoPickerNotice } from "@/photos/PhotoPickerNotice";
import type { PhotoPicker } from "@/photos/usePhotoPicker";
import { PhotoPreview } from "@/reports/components/form/PhotoPreview";
import type { ReportFormValues } from "@/reports/reportForm";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { CARD_RADIUS, defineThemedStyles, getTint, useColors } from "@/ui/theme";

/** Offers the camera only, so that the photo's time and position are those of the report. */
export function PhotoField({ picker }: { picker: PhotoPicker }): ReactNode {
  const { t } = useTranslation("reports");
  const colors = useColors();
  const styles = useStyles();
  const { values, submitCount, setValues } = useFormikContext<ReportFormValues>();
  const isBusy = picker.status === "busy";

  async function takePhoto(): Promise<void> {
    // Not the time at which the camera returns: a photo can wait on its preview screen for hours.
    const takenAt = Date.now();
    const [photoId] = await picker.takePhoto(values);
    if (photoId) await setValues((current) => ({ ...current, photoId, takenAt }));
  }

  return (
    <>
      <PhotoPickerNotice status={picker.status} />
      {values.photoId !== null && values.takenAt !== null ? (
        <PhotoPreview
          photoId={values.photoId}
          takenAt={values.takenAt}
          isBusy={isBusy}
          onRetake={takePhoto}
        />
      ) : (
        <Touchable
          aria-label={t("photo.take")}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={takePhoto}
          style={[styles.button, submitCount > 0 && styles.invalid]}
        >
          <View style={styles.icon}>
            {isBusy ? (
              <ActivityIndicator color={colors.onPrimary} />
            ) : (
              <Icon name="camera" size={28} color="onPrimary" />
            )}
          </View>
          <Text variant="cardTitle">{t("photo.take")}</Text>
          <Text
            variant="secondary"
            color={submitCount > 0 ? "error" : "textMuted"}
            style={styles.hint}
          >
            {t(submitCount > 0 ? "photo.required" : "photo.hint")}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  button: {
    minHeight: 180,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: getTint(colors.primary),
  },
  invalid: { borderColor: colors.error, backgroundColor: colors.cardBackground },
  icon: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 8,
    borderRadius: 30,
    backgroundColor: colors.primary,
  },
  hint: { textAlign: "center" },
}));
