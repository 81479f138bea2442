import type { ReactNode } from "react";

import { AlertsButton } from "@/alerts/components/AlertsButton";
import { AlertStatusLabel } from "@/alerts/components/AlertStatusLabel";
import { FavouritesScreen } from "@/favourites/components/FavouritesScreen";
import { SosButton } from "@/sos/components/SosButton";

export default function FavouritesRoute(): ReactNode {
  return (
    <FavouritesScreen
      headerAction={<AlertsButton />}
      renderAlertStatus={({ station }) => <AlertStatusLabel stationCode={station.code} />}
      floatingAction={<SosButton />}
    />
  );
}
