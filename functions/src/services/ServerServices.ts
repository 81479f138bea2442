import type { SendMailOptions } from "nodemailer";

import type { Position } from "@/domain/geo/position";
import type { PushPayload, PushToken } from "@/domain/notifications/push";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import type { HubeauClient } from "@/functions/hubeau/client";

export type Clock = {
  /** Returns epoch milliseconds. */
  getTime(): number;
};

export type Mailer = {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: Omit<SendMailOptions, "from">): Promise<void>;
};

export type Push = {
  /** Resolves once the vendor has accepted the push. */
  send(token: PushToken, payload: PushPayload): Promise<void>;
};

export type MediaStore = {
  /** Stores `bytes` under `key`, replacing any previous file, and returns the file's URL. */
  put(bytes: Uint8Array, key: string): Promise<string>;
  /** Returns the bytes stored under `key`, for attachment to an e-mail. */
  get(key: string): Promise<Uint8Array>;
  /** Succeeds also if `key` does not exist. */
  delete(key: string): Promise<void>;
};

export type Subscription = {
  /** The store's identifier, which a renewal does not change. */
  id: string;
  /** The account that the app named to the store at the purchase. */
  userId: string;
  expiresAt: number;
};

export type ReceiptVerifier = {
  /** Returns the subscription's current state, or null if the store did not issue `receipt`. */
  verifyReceipt(receipt: string): Promise<Subscription | null>;
};

export type WeatherSource = {
  /** Returns null if the source has no value for `position`. */
  getWeather(position: Position, time: number): Promise<WeatherSnapshot | null>;
};

/** Everything outside Firebase that the functions use. Each entry point builds one. */
export type ServerServices = {
  clock: Clock;
  hubeau: HubeauClient;
  mailer: Mailer;
  mediaStore: MediaStore;
  push: Push;
  receiptVerifier: ReceiptVerifier;
  weatherSource: WeatherSource;
};
