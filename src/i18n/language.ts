import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { type Language, LANGUAGES } from "@/domain/language";
import { i18n } from "@/i18n/i18n";

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Applies the first of the phone's languages that the app has, or English if it has none. */
export function useDeviceLanguage(): void {
  const languageCodes = useLocales().map(({ languageCode }) => languageCode);
  const language = languageCodes.find(isLanguage) ?? "en";
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : "fr";
}
