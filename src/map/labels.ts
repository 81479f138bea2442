import type { Position } from "@/domain/geo/position";
import { getScreenOffset, type Size } from "@/map/projection";
import type { MapCamera } from "@/services/map/MapViewProps";

/** The bounding box of one label, in points. */
export const LABEL_SIZE: Size = { width: 180, height: 44 };

/**
 * Returns the labels that are on screen and overlap no earlier one. The screen's area bounds their
 * count, which keeps native marker views few however many labels there are.
 */
export function selectVisibleLabels<Label extends { position: Position }>(
  labels: readonly Label[],
  camera: MapCamera,
  mapSize: Size,
): Label[] {
  const selection: { label: Label; x: number; y: number }[] = [];
  for (const label of labels) {
    const { x, y } = getScreenOffset(label.position, camera);
    const isOnScreen =
      Math.abs(x) < mapSize.width / 2 + LABEL_SIZE.width / 2 &&
      Math.abs(y) < mapSize.height / 2 + LABEL_SIZE.height;
    const hasOverlap = selection.some(
      (other) =>
        Math.abs(other.x - x) < LABEL_SIZE.width && Math.abs(other.y - y) < LABEL_SIZE.height,
    );
    if (isOnScreen && !hasOverlap) selection.push({ label, x, y });
  }
  return selection.map(({ label }) => label);
}
