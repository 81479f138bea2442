import type { DevCommand } from "@/dev/backend/DevContext";

export const premiumCommands: DevCommand[] = [];
