import { resetBaseline } from "@/domain/alerts/rule";
import { getRulesCollection } from "@/functions/alerts/store";
import { updateRules } from "@/functions/alerts/updateRules";

/** Restarts each of the user's rules from its next reading, for a renewal after a lapse. */
export async function resetBaselines(userId: string): Promise<void> {
  const { docs } = await getRulesCollection(userId).get();
  await updateRules(
    docs.map((document) => ({ rule: document.data() })),
    ({ rule }) => ({ rule: resetBaseline(rule), events: [] }),
  );
}
