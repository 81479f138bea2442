import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useServices } from "@/services/AppServices";
import { Icon } from "@/ui/Icon";
import { defineThemedStyles } from "@/ui/theme";

type Props = {
  id: string;
  /** Null while the photo is only on this device. */
  url: string | null;
  /** Read by screen readers. Without it the photo is decorative. */
  label?: string;
  contentFit?: "cover" | "contain";
  style: StyleProp<ViewStyle>;
};

/** Fills its frame with a photo. An icon shows while the photo loads, and if it cannot. */
export function PhotoImage({ id, url, label, contentFit = "cover", style }: Props): ReactNode {
  const styles = useStyles();
  const { photos } = useServices();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color="textMuted" />
      <Image
        source={url ?? photos.getPhotoUri(id)}
        recyclingKey={id}
        contentFit={contentFit}
        accessible={label !== undefined}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.controlBackground,
  },
}));
