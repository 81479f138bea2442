import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { buildCatchMarker } from "@/catches/components/CatchMap";
import { StationMatches } from "@/catches/components/form/StationMatches";
import type { Position } from "@/domain/geo/position";
import { IgnMap } from "@/map/components/IgnMap";
import { getEnclosingRegion } from "@/map/region";
import { Button } from "@/ui/controls/Button";
import { IconButton } from "@/ui/controls/IconButton";
import { SearchField } from "@/ui/forms/SearchField";
import { Text } from "@/ui/Text";
import { CARD_GAP, defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

type Props = {
  initialPosition: Position | null;
  onChoose(position: Position): void;
  onClose(): void;
};

/** A full-screen map on which a tap, or the choice of a station, places the pin. */
export function PositionPicker({ initialPosition, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation(["catches", "common", "stations"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [position, setPosition] = useState(initialPosition);
  const [center, setCenter] = useState(initialPosition);
  const [cameraRevision, setCameraRevision] = useState(0);
  const [query, setQuery] = useState("");

  function moveToStation({ lat, lon }: Position): void {
    setPosition({ lat, lon });
    setCenter({ lat, lon });
    setCameraRevision(cameraRevision + 1);
    setQuery("");
    Keyboard.dismiss();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.bar}>
        <View style={styles.heading}>
          <Text role="heading" variant="sheetTitle" style={styles.fill}>
            {t("position.place")}
          </Text>
          <IconButton icon="close" label={t("common:actions.cancel")} onPress={onClose} />
        </View>
        <SearchField
          placeholder={t("stations:searchPlaceholder")}
          value={query}
          onChange={setQuery}
        />
      </View>
      <View style={styles.fill}>
        <IgnMap
          region={getEnclosingRegion(compact([center]))}
          cameraRevision={cameraRevision}
          markers={position ? [buildCatchMarker(position, t("position.marker"))] : []}
          onPress={setPosition}
        />
        {query.trim() !== "" && <StationMatches query={query} onChoose={moveToStation} />}
      </View>
      <View style={styles.bar}>
        <Text variant="secondary" color="textMuted" style={styles.hint}>
          {t("position.hint")}
        </Text>
        <Button
          label={t("position.confirm")}
          isDisabled={!position}
          onPress={() => position && onChoose(position)}
        />
      </View>
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  bar: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: CARD_GAP },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  hint: { textAlign: "center" },
}));
