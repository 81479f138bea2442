import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { buildSearchIndex, searchStations } from "@/domain/stations/search";
import type { Station } from "@/domain/stations/station";
import { useStations } from "@/stations/hooks/useStations";
import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { defineThemedStyles, SCREEN_PADDING } from "@/ui/theme";

const MAX_MATCH_COUNT = 30;

type Props = { query: string; onChoose(station: Station): void };

/** Covers its parent with the stations that match `query`. */
export function StationMatches({ query, onChoose }: Props): ReactNode {
  const { t } = useTranslation("stations");
  const styles = useStyles();
  const stations = useStations().data;
  const index = useMemo(() => buildSearchIndex(stations ?? []), [stations]);
  const matches = searchStations(index, query).slice(0, MAX_MATCH_COUNT);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, styles.list]}
    >
      {matches.length === 0 && <Note icon="search">{t("noResult.title")}</Note>}
      <RowGroup>
        {matches.map((station) => (
          <Row
            key={station.code}
            icon="water"
            title={station.river}
            subtitle={station.name}
            onPress={() => onChoose(station)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  list: { paddingHorizontal: SCREEN_PADDING, backgroundColor: colors.screenBackground },
}));
