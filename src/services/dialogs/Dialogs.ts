export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves with false if the user cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
};

/** A compact control that shows `value` and opens the platform's picker. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  /** Read by screen readers. */
  label: string;
  value: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
};
