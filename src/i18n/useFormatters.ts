import { createFormatters, type Formatters } from "@/i18n/formatters";
import { useLanguage } from "@/i18n/language";

const FORMATTERS = { fr: createFormatters("fr"), en: createFormatters("en") };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
