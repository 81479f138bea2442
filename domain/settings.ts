export class SettingError extends Error {}

/** Returns `value`, the content of the environment variable `name`, or throws if it is empty. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new SettingError(`Environment variable ${name} is not set`);
  return value;
}
