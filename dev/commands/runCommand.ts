import type { DevContext } from "@/dev/backend/DevContext";
import { backendCommands } from "@/dev/commands/backendCommands";
import { hubeauCommands } from "@/dev/commands/hubeauCommands";
import { premiumCommands } from "@/dev/commands/premiumCommands";
import { sosCommands } from "@/dev/commands/sosCommands";

const COMMANDS = [...hubeauCommands, ...premiumCommands, ...sosCommands, ...backendCommands];

function formatUsage(): string {
  const lines = COMMANDS.map(
    ({ name, parameters, description }) => `  ${name} ${parameters}\n      ${description}`,
  );
  return ["Usage: npm run fake -- <command>", ...lines].join("\n");
}

export async function runCommand(context: DevContext, [name, ...args]: string[]): Promise<unknown> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new Error(formatUsage());
  return command.run(context, args);
}
