import type { DevCommand } from "@/dev/backend/DevContext";

export const sosCommands: DevCommand[] = [];
