import type { ReactNode } from "react";

import { FavouritesScreen } from "@/favourites/components/FavouritesScreen";
import { SosButton } from "@/sos/components/SosButton";

export default function FavouritesRoute(): ReactNode {
  return <FavouritesScreen floatingAction={<SosButton />} />;
}
