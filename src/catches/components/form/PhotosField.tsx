import { without } from "es-toolkit";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoSourceTile } from "@/catches/components/form/PhotoSourceTile";
import type { CatchFormValues } from "@/catches/formValues";
import type { LocalCatch } from "@/catches/localCatch";
import { MAX_CATCH_PHOTO_COUNT } from "@/domain/catches/catch";
import { PhotoImage } from "@/photos/PhotoImage";
import { PhotoPickerNotice } from "@/photos/PhotoPickerNotice";
import type { PhotoPicker } from "@/photos/usePhotoPicker";
import { Section } from "@/ui/content/Section";
import { Touchable } from "@/ui/controls/Touchable";
import { Icon } from "@/ui/Icon";
import { CONTROL_RADIUS, defineThemedStyles, MIN_TOUCH_SIZE } from "@/ui/theme";

type Props = { picker: PhotoPicker; savedPhotos: LocalCatch["photos"] };

export function PhotosField({ picker, savedPhotos }: Props): ReactNode {
  const { t } = useTranslation("catches");
  const styles = useStyles();
  const { values, setFieldValue } = useFormikContext<CatchFormValues>();
  const { photoIds } = values;
  const freeCount = MAX_CATCH_PHOTO_COUNT - photoIds.length;
  const isBusy = picker.status === "busy";

  function addPhotos(newPhotoIds: string[]): void {
    void setFieldValue("photoIds", [...photoIds, ...newPhotoIds], false);
  }

  return (
    <Section title={t("photos.title", { number: photoIds.length, max: MAX_CATCH_PHOTO_COUNT })}>
      <View style={styles.tiles}>
        {photoIds.map((id, index) => (
          <View key={id} style={styles.tile}>
            <PhotoImage
              id={id}
              url={savedPhotos.find((photo) => photo.id === id)?.url ?? null}
              style={[StyleSheet.absoluteFill, styles.photo]}
            />
            <Touchable
              aria-label={t("photos.remove", { number: index + 1 })}
              disabled={isBusy}
              onPress={() => setFieldValue("photoIds", without(photoIds, id))}
              style={styles.removeButton}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {freeCount > 0 && (
          <View style={styles.sources}>
            <PhotoSourceTile
              icon="camera"
              label={t("photos.camera")}
              isBusy={isBusy}
              onPress={() => picker.takePhoto(values).then(addPhotos)}
            />
            <PhotoSourceTile
              icon="images"
              label={t("photos.library")}
              isBusy={isBusy}
              onPress={() => picker.pickPhotos(values, freeCount).then(addPhotos)}
            />
          </View>
        )}
      </View>
      <PhotoPickerNotice status={picker.status} />
    </Section>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { width: "22.8%", aspectRatio: 1 },
  photo: { borderRadius: CONTROL_RADIUS },
  sources: { flexGrow: 1, flexDirection: "row", gap: 8, maxWidth: "100%" },
  removeButton: {
    alignSelf: "flex-end",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: 4,
  },
  removeDisc: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.cardBackground,
  },
}));
