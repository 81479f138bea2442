import { range } from "es-toolkit";

import { selectVisibleLabels } from "@/map/labels";

const MAP_SIZE = { width: 390, height: 800 };
const center = { lat: 46, lon: 5 };

function buildLabel(latOffset: number, lonOffset = 0) {
  return { position: { lat: center.lat + latOffset, lon: center.lon + lonOffset } };
}

it("keeps the first of two overlapping labels", () => {
  const labels = [buildLabel(0), buildLabel(0.002)];

  expect(selectVisibleLabels(labels, { center, zoom: 11 }, MAP_SIZE)).toEqual([labels[0]]);
});

it("shows both labels once the zoom separates them", () => {
  const labels = [buildLabel(0), buildLabel(0.002)];

  expect(selectVisibleLabels(labels, { center, zoom: 14 }, MAP_SIZE)).toEqual(labels);
});

it("omits a label that is off screen", () => {
  expect(selectVisibleLabels([buildLabel(1)], { center, zoom: 11 }, MAP_SIZE)).toEqual([]);
});

it("selects under 100 of 900 labels that cover the screen", () => {
  const offsets = range(-15, 15).map((index) => index * 0.007);
  const labels = offsets.flatMap((lat) => offsets.map((lon) => buildLabel(lat, lon)));

  expect(selectVisibleLabels(labels, { center, zoom: 11 }, MAP_SIZE).length).toBeLessThan(100);
});
