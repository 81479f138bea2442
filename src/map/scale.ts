import { getMetresPerPoint } from "@/map/projection";
import type { MapCamera } from "@/services/map/MapViewProps";

export const MAX_SCALE_WIDTH = 96;

/** Returns the longest round distance that fits in `MAX_SCALE_WIDTH`, and its width in points. */
export function getScale(camera: MapCamera): { distanceMetres: number; width: number } {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxMetres = MAX_SCALE_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxMetres) ?? 1;
  const distanceMetres = factor * magnitude;
  return { distanceMetres, width: distanceMetres / metresPerPoint };
}
