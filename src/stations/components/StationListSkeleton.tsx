import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/ui/content/Card";
import { Skeleton, SkeletonBlock } from "@/ui/feedback/Skeleton";

export function StationListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {range(10).map((index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={38} height={38} />
            <View style={styles.labels}>
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock width="70%" height={12} />
            </View>
            <SkeletonBlock width={72} height={22} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { height: 67, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16 },
  labels: { flex: 1, gap: 8 },
});
