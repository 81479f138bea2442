import type { Page } from "playwright-core";

import type { DevContext } from "@/dev/backend/DevContext";
import type { TestUser } from "@/dev/seed/users";
import type { PremiumStatus } from "@/domain/account/account";
import type { ApiErrorReason } from "@/domain/api/ApiError";
import type { Messages } from "@/i18n/resources";

export type Driver = {
  page: Page;
  backend: DevContext;
  /** The app's text in the language of this run. */
  messages: Messages;
  /** Creates a login, with sample data unless `isEmpty`. */
  createUser(status: PremiumStatus, options?: { isEmpty: boolean }): Promise<TestUser>;
  /** Starts the app at `path`, signed in as `user` if one is given. */
  openApp(path: string, user?: TestUser): Promise<void>;
  /** Presses the visible control whose label or text is `label`. */
  pressControl(label: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Call it before `openApp`. */
  denyLocation(): Promise<void>;
  /** Makes the function `name` answer with an error. */
  failFunction(name: string, reason?: ApiErrorReason): Promise<void>;
  /** Makes the function `name` never answer. */
  stallFunction(name: string): Promise<void>;
  /** Waits for pending requests, then saves screenshots/<scenario>[-<suffix>].<variant>.png. */
  saveScreenshot(suffix?: string): Promise<void>;
};

export type Scenario = (driver: Driver) => Promise<void>;
