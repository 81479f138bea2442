import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "@/services/dialogs/Dialogs";
import { useColors } from "@/ui/theme";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const INPUT_STYLE = {
  border: 0,
  borderRadius: 12,
  padding: 10,
  fontSize: 16,
  colorScheme: "light dark",
};

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const texts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };

  function handleChange(text: string): void {
    const newValue = new Date(mode === "date" ? `${text}T${texts.time}` : `${texts.date}T${text}`);
    if (isValid(newValue)) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={texts[mode]}
      max={mode === "date" && maximumDate ? format(maximumDate, PATTERNS.date) : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{ ...INPUT_STYLE, color: colors.text, background: colors.controlBackground }}
    />
  );
}
