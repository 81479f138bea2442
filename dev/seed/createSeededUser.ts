import type { DevContext } from "@/dev/backend/DevContext";
import { seedAlerts } from "@/dev/seed/seedAlerts";
import { seedCatches } from "@/dev/seed/seedCatches";
import { seedExitPoints } from "@/dev/seed/seedExitPoints";
import { seedFavourites } from "@/dev/seed/seedFavourites";
import { seedReports } from "@/dev/seed/seedReports";
import { createTestUser, setPremiumStatus, type TestUser } from "@/dev/seed/users";
import type { PremiumStatus } from "@/domain/account/account";

/** Creates a login with sample data. A lapsed user's data is saved while the user is premium. */
export async function createSeededUser(
  context: DevContext,
  status: PremiumStatus,
  email?: string,
): Promise<TestUser> {
  const user = await createTestUser(
    context.services,
    status === "free" ? "free" : "premium",
    email,
  );
  await seedFavourites(user);
  if (status === "free") return user;

  await seedAlerts(context, user);
  await seedExitPoints(user);
  await seedCatches(context, user);
  await seedReports(context, user);
  await setPremiumStatus(user.id, status, context.services.clock.getTime());
  return user;
}
