import type { DevCommand } from "@/dev/backend/DevContext";

export const hubeauCommands: DevCommand[] = [];
