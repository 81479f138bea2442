import type { FunctionInput, FunctionName } from "@/domain/api/contract";
import { buildSettings } from "@/test/support/alerts";
import { buildCatchInput } from "@/test/support/catches";
import { TEST_JPEG_BASE64 } from "@/test/support/testPhotos";
import { buildSubmission } from "@/test/support/testReports";

type AccessLevel = "public" | "user" | "premium";

/** Every sample input refers to this record and this station. */
const id = "0b6e7a00-0000-4000-8000-000000000112";
const stationCode = "V271201001";
const position = { lat: 46.04812, lon: 5.33905 };
const email = "angler@example.test";

/** Who may call each function, and a valid input. A new function joins this table. */
export const CONTRACT_TABLE: { [Name in FunctionName]: [AccessLevel, FunctionInput<Name>] } = {
  getStationHistory: ["public", { stationCode, range: "24h" }],
  requestSignInCode: ["public", { email, language: "fr" }],
  unregisterPushToken: ["public", { userId: "abc", tokenValue: "token" }],
  verifySignInCode: ["public", { email, code: "123456", newPassword: null }],

  acknowledgeDistressAlert: ["user", { id }],
  addFavourite: ["user", { stationCode }],
  cancelDistressAlert: ["user", { id }],
  deleteAccount: ["user", null],
  getAccount: ["user", null],
  getDistressAlert: ["user", { id }],
  getSentDistressAlert: ["user", null],
  listAlertEvents: ["user", { cursor: null }],
  listAlertRules: ["user", null],
  listCatchChanges: ["user", { afterRevision: 0 }],
  listExitPoints: ["user", null],
  listFavourites: ["user", null],
  listReceivedDistressAlerts: ["user", null],
  listReports: ["user", null],
  registerPushToken: [
    "user",
    { token: { value: "token", platform: "ios" }, language: "fr", timeZone: "Europe/Paris" },
  ],
  removeFavourite: ["user", { stationCode }],
  reorderFavourites: ["user", { stationCodes: [stationCode] }],
  updatePseudonym: ["user", { pseudonym: "Ombre 12" }],
  verifyPurchase: ["user", { receipt: "receipt" }],

  deleteCatch: ["premium", { id }],
  deleteExitPoint: ["premium", { id }],
  getAlertPreviewHistory: ["premium", { stationCode }],
  getReportRouting: ["premium", position],
  getStationWeather: ["premium", { stationCode }],
  listNearbyUsers: ["premium", position],
  reportPresence: ["premium", position],
  retryReport: ["premium", { id }],
  saveAlertRule: ["premium", buildSettings({ stationCode })],
  saveCatch: ["premium", buildCatchInput({ id })],
  saveExitPoint: ["premium", { id, label: "Old bridge", ...position }],
  sendDistressAlert: [
    "premium",
    { id, position: { ...position, accuracyMetres: 8 }, message: "Help" },
  ],
  setVisibility: ["premium", { visibleToOthers: true }],
  submitReport: ["premium", buildSubmission({ id, photoId: id })],
  uploadPhoto: ["premium", { id, jpegBase64: TEST_JPEG_BASE64 }],
};

export const CONTRACT_ROWS = Object.entries(CONTRACT_TABLE).map(([name, [accessLevel, input]]) => ({
  name,
  accessLevel,
  input,
}));
