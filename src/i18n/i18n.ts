import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Messages, resources } from "@/i18n/resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Messages;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: "fr",
  defaultNS: "common",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
