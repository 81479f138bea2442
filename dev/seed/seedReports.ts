import type { DevContext } from "@/dev/backend/DevContext";
import type { TestUser } from "@/dev/seed/users";

export async function seedReports(_context: DevContext, _user: TestUser): Promise<void> {}
