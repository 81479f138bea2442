import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { CatchCover } from "@/catches/components/CatchCover";
import type { LocalCatch } from "@/catches/localCatch";
import { PhotoImage } from "@/photos/PhotoImage";
import { Touchable } from "@/ui/controls/Touchable";
import { CARD_RADIUS, SCREEN_PADDING } from "@/ui/theme";

const PHOTO_GAP = 8;
/** The visible edge of the next photo shows that the gallery scrolls. */
const NEXT_PHOTO_WIDTH = 24;

export function PhotoGallery({ record }: { record: LocalCatch }): ReactNode {
  const { t } = useTranslation("catches");
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const { id, photos } = record;
  if (photos.length === 0) return <CatchCover record={record} iconSize={72} style={styles.cover} />;

  const width = contentWidth - (photos.length > 1 ? NEXT_PHOTO_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      snapToInterval={width + PHOTO_GAP}
      decelerationRate="fast"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.gallery}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t("photos.position", { number: index + 1, total: photos.length })}
          onPress={() =>
            router.navigate({ pathname: "/catch/[id]/photo", params: { id, photoId: photo.id } })
          }
        >
          <PhotoImage {...photo} style={[styles.photo, { width }]} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.4, borderRadius: CARD_RADIUS },
  gallery: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: PHOTO_GAP, paddingHorizontal: SCREEN_PADDING },
  photo: { aspectRatio: 3 / 2, borderRadius: CARD_RADIUS },
});
