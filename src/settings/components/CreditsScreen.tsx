import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/ui/content/Card";
import { Note } from "@/ui/content/Note";
import { Row } from "@/ui/content/Row";
import { showToast } from "@/ui/feedback/Toast";
import { Icon } from "@/ui/Icon";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

const SOURCES = [
  { id: "hubeau", name: "Hub'Eau", icon: "water", url: "https://hubeau.eaufrance.fr" },
  { id: "ign", name: "IGN", icon: "map", url: "https://www.ign.fr" },
  { id: "mapbox", name: "Mapbox", icon: "layers", url: "https://www.mapbox.com" },
  {
    id: "meteoFrance",
    name: "Météo-France",
    icon: "thermometer",
    url: "https://meteo.data.gouv.fr",
  },
  {
    id: "naturalEarth",
    name: "Natural Earth",
    icon: "earth",
    url: "https://www.naturalearthdata.com",
  },
  { id: "ofb", name: "OFB", icon: "fish", url: "https://www.ofb.gouv.fr" },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation("legal");
  return (
    <ScrollScreen title={t("credits.title")}>
      <RowGroup>
        {SOURCES.map(({ id, name, icon, url }) => (
          <Row
            key={id}
            icon={icon}
            title={name}
            subtitle={t(`credits.${id}`)}
            accessory={<Icon name="open-outline" size={20} color="textMuted" />}
            onPress={() => openURL(url).catch(() => showToast(t("credits.linkFailed", { url })))}
          />
        ))}
      </RowGroup>
      <Note>{t("credits.note")}</Note>
    </ScrollScreen>
  );
}
