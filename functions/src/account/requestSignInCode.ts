import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { codeRequestSchema } from "@/domain/account/credentials";
import { ApiError } from "@/domain/api/ApiError";
import { generateSignInCode, storeSignInCode } from "@/functions/account/signInCodes";
import { buildSignInMail } from "@/functions/account/signInMail";
import type { PublicContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { enforceKeyRateLimit } from "@/functions/api/rateLimit";
import { logError } from "@/functions/log";

/** High, because a mobile carrier puts many phones behind one IP address. */
const IP_LIMIT = { name: "signInCodeIp", maxCount: 200, windowMs: millisecondsInHour };
const BURST_LIMIT = { name: "signInCodeBurst", maxCount: 5, windowMs: 15 * millisecondsInMinute };
const DAILY_LIMIT = { name: "signInCodeDaily", maxCount: 20, windowMs: millisecondsInDay };

/** Never looks the address up, so neither the response nor its timing can reveal an account. */
export async function requestSignInCode(context: PublicContext, input: unknown): Promise<null> {
  const { services, now, ipAddress } = context;
  const { email, language } = parseInput(codeRequestSchema, input);
  await enforceKeyRateLimit(ipAddress, IP_LIMIT, now);
  await enforceKeyRateLimit(email, BURST_LIMIT, now);
  await enforceKeyRateLimit(email, DAILY_LIMIT, now);

  const code = generateSignInCode();
  try {
    await services.mailer.sendMail({ to: email, ...buildSignInMail(code, language) });
  } catch (error) {
    logError("sign-in-mail-failed", error);
    throw new ApiError("service-unavailable", "The SMTP server did not accept the sign-in code");
  }
  // Stored last, so that a failed send leaves the previous code valid.
  await storeSignInCode(email, code, now);
  return null;
}
