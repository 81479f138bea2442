import { DEV_PORTS, LOOPBACK_HOST } from "@/dev/backend/config";
import { runScript, SetupError } from "@/dev/backend/script";
import { sendCommand } from "@/dev/backend/sendCommand";

runScript(async () => {
  const controlUrl = `http://${process.env.DEV_HOST ?? LOOPBACK_HOST}:${DEV_PORTS.control}`;
  const result = await sendCommand(controlUrl, process.argv.slice(2)).catch((error: Error) => {
    // `fetch` rejects with a TypeError when nothing listens.
    throw new SetupError(error instanceof TypeError ? "Start `npm run dev` first." : error.message);
  });
  console.dir(result ?? "Done", { depth: null });
});
