import { createFakePhonePush } from "@/dev/fakes/fakePhonePush";
import type { PremiumStatus } from "@/domain/account/account";
import type { AppServices } from "@/services/AppServices";
import { vendorBilling } from "@/services/billing/vendorBilling";
import { createDeviceServices } from "@/test/support/app/deviceServices";
import { AUTH_USER, createFakeAuth } from "@/test/support/app/fakeAuth";
import { type DeviceOptions, mountApp } from "@/test/support/app/mountApp";
import {
  AIN,
  buildAccount,
  buildHistory,
  buildLatestReadings,
  SAONE,
  SEINE,
} from "@/test/support/app/sampleData";
import { createStubBackend, type Handlers } from "@/test/support/app/stubBackend";

type Options = DeviceOptions & {
  /** Signed out if omitted. */
  status?: PremiumStatus;
  handlers?: Handlers;
  services?: Partial<AppServices>;
};

/** The answers of a server with three stations and no user data. */
const DEFAULT_HANDLERS: Handlers = {
  getLatestReadings: buildLatestReadings,
  getSentDistressAlert: () => null,
  listNearbyUsers: () => [],
  listReceivedDistressAlerts: () => [],
  getStationHistory: ({ range }) => buildHistory(range),
  getStations: () => [AIN, SAONE, SEINE],
  listCatchChanges: ({ afterRevision }) => ({
    changes: [],
    revision: afterRevision,
    hasMore: false,
  }),
  listReports: () => [],
  getStationWeather: () => null,
  listExitPoints: () => [],
  listAlertEvents: () => ({ events: [], nextCursor: null }),
  listAlertRules: () => [],
  listFavourites: () => [],
  registerPushToken: () => null,
  unregisterPushToken: () => null,
};

/** Renders the whole app against a stub backend. A test can replace entries of `handlers` later. */
export async function renderApp({ status, ...options }: Options = {}) {
  const handlers: Handlers = {
    ...DEFAULT_HANDLERS,
    getAccount: () => buildAccount(status ?? "free"),
    ...options.handlers,
  };
  const backend = createStubBackend(handlers);
  const services = {
    ...createDeviceServices(),
    auth: createFakeAuth(status ? AUTH_USER : null),
    backend,
    billing: vendorBilling,
    push: createFakePhonePush("test-device-token"),
    ...options.services,
  };
  return { ...(await mountApp(services, options)), handlers, listInputs: backend.listInputs };
}
