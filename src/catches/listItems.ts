import { startOfMonth } from "date-fns/startOfMonth";

import type { CatchItem } from "@/catches/localCatch";

export type CatchListItem =
  | { type: "month"; key: string; time: number }
  | { type: "card"; key: string; record: CatchItem }
  | { type: "row"; key: string; record: CatchItem };

/** Adds a heading before each month of `catches`, which are sorted. The first catch is a card. */
export function buildListItems(catches: CatchItem[]): CatchListItem[] {
  const items: CatchListItem[] = [];
  let previousMonthTime: number | undefined;
  for (const [index, record] of catches.entries()) {
    const time = startOfMonth(record.caughtAt).getTime();
    if (time !== previousMonthTime) items.push({ type: "month", key: String(time), time });
    items.push({ type: index === 0 ? "card" : "row", key: record.id, record });
    previousMonthTime = time;
  }
  return items;
}
