/** Runs a command of `npm run fake` on the backend at `controlUrl` and returns its result. */
export async function sendCommand<Result = unknown>(
  controlUrl: string,
  commandLine: (string | number)[],
): Promise<Result> {
  const response = await fetch(`${controlUrl}/commands`, {
    method: "POST",
    body: JSON.stringify(commandLine.map(String)),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
