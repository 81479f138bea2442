import { initializeApp } from "firebase-admin/app";

import { requireSetting } from "@/domain/settings";
import { createFunctions } from "@/functions/createFunctions";
import { createHubeauClient } from "@/functions/hubeau/client";
import { createSmtpMailer } from "@/functions/services/smtpMailer";
import { vendorMediaStore } from "@/functions/services/vendorMediaStore";
import { vendorPush } from "@/functions/services/vendorPush";
import { vendorReceiptVerifier } from "@/functions/services/vendorReceiptVerifier";
import { bundledWeatherSource } from "@/functions/weather/bundledWeatherSource";

initializeApp();

module.exports = createFunctions({
  clock: { getTime: Date.now },
  hubeau: createHubeauClient("https://hubeau.eaufrance.fr/api/v2/hydrometrie/"),
  mailer: createSmtpMailer(() => ({
    url: requireSetting("SMTP_URL", process.env.SMTP_URL),
    from: requireSetting("MAIL_FROM", process.env.MAIL_FROM),
  })),
  mediaStore: vendorMediaStore,
  push: vendorPush,
  receiptVerifier: vendorReceiptVerifier,
  weatherSource: bundledWeatherSource,
});
