import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { CatchUnavailable } from "@/catches/components/CatchUnavailable";
import { useCatches } from "@/catches/hooks/useCatches";
import { PhotoImage } from "@/photos/PhotoImage";

/** Shows one photo uncropped. */
export function CatchPhotoScreen({ id, photoId }: { id: string; photoId: string }): ReactNode {
  const { t } = useTranslation("catches");
  const { catches, query } = useCatches();
  const photos = catches.find((record) => record.id === id)?.photos ?? [];
  const photo = photos.find((other) => other.id === photoId);
  if (!photo) return <CatchUnavailable query={query} />;

  const title = t("photos.position", { number: photos.indexOf(photo) + 1, total: photos.length });
  return (
    <ScrollView maximumZoomScale={4} contentContainerStyle={styles.content}>
      <Stack.Screen options={{ title }} />
      <PhotoImage {...photo} label={title} contentFit="contain" style={styles.photo} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  photo: { flex: 1, backgroundColor: "transparent" },
});
