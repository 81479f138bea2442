import type { ReactNode } from "react";

import { FavouritesScreen } from "@/favourites/components/FavouritesScreen";

export default function FavouritesRoute(): ReactNode {
  return <FavouritesScreen />;
}
