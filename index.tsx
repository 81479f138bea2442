import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";

import { FUNCTIONS_REGION } from "@/domain/api/region";
import { requireSetting } from "@/domain/settings";
import { phoneServices } from "@/phoneServices";
import { Root } from "@/Root";
import type { AppServices } from "@/services/AppServices";
import { createFirebaseAuth } from "@/services/auth/firebaseAuth";
import { secureStorePersistence } from "@/services/auth/secureStorePersistence";
import { createFirebaseBackend } from "@/services/backend/firebaseBackend";
import { vendorBilling } from "@/services/billing/vendorBilling";
import { phonePush } from "@/services/push/phonePush";

const projectId = requireSetting(
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
);
const apiKey = requireSetting(
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
);
const app = initializeApp({ projectId, apiKey });

const services: AppServices = {
  ...phoneServices,
  auth: createFirebaseAuth(initializeAuth(app, { persistence: secureStorePersistence })),
  backend: createFirebaseBackend(
    app,
    `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  ),
  billing: vendorBilling,
  push: phonePush,
};

registerRootComponent(() => <Root services={services} />);
