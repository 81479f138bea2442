/** `undetermined`: the app may show the system prompt. `denied`: only the settings can grant it. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export function getPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}
