import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CatchPhotoScreen } from "@/catches/components/CatchPhotoScreen";

export default function CatchPhotoRoute(): ReactNode {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  return <CatchPhotoScreen id={id} photoId={photoId} />;
}
