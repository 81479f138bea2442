import type { ReactNode } from "react";

export default function FavouritesRoute(): ReactNode {
  return null;
}
