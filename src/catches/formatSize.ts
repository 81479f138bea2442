import { formatDecimal } from "@/domain/format/numbers";
import type { Language } from "@/domain/language";

type Size = { value: string; unit: string };

/** Formats `value` with up to three decimals and no trailing zero. */
export function formatSizeValue(value: number, language: Language): string {
  return formatDecimal(value, 3, language).replace(/[.,]?0{1,3}$/, "");
}

/** Returns the length, then the weight, without those that are null. */
export function formatSizes(
  { lengthCm, weightG }: { lengthCm: number | null; weightG: number | null },
  language: Language,
): Size[] {
  const sizes: Size[] = [];
  if (lengthCm !== null) sizes.push({ value: formatSizeValue(lengthCm, language), unit: "cm" });
  if (weightG === null) return sizes;
  if (weightG < 1000) return [...sizes, { value: String(weightG), unit: "g" }];
  return [...sizes, { value: formatSizeValue(weightG / 1000, language), unit: "kg" }];
}
