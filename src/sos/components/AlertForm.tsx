import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { distressMessageSchema, MAX_DISTRESS_MESSAGE_LENGTH } from "@/domain/sos/distressAlert";
import { Card } from "@/ui/content/Card";
import { Button } from "@/ui/controls/Button";
import { TextField } from "@/ui/forms/TextField";
import { useUnsavedChangesGuard } from "@/ui/forms/useUnsavedChangesGuard";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { Text } from "@/ui/Text";

type Props = { onSend(message: string): void; onCancel(): void };

/** The confirmation step of "Alert nearby users". */
export function AlertForm({ onSend, onCancel }: Props): ReactNode {
  const { t } = useTranslation(["sos", "common"]);
  const form = useFormik({
    initialValues: { message: "" },
    validationSchema: distressMessageSchema,
    onSubmit: ({ message }) => onSend(message),
  });
  useUnsavedChangesGuard(form.dirty, { isInSheet: true });
  useAnnouncement(t("form.title"));

  return (
    <FormikProvider value={form}>
      <Card>
        <View style={styles.group}>
          <Text role="heading" variant="cardTitle">
            {t("form.title")}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("form.explanation")}
          </Text>
        </View>
        <TextField
          name="message"
          label={t("form.message")}
          placeholder={t("form.placeholder")}
          maxLength={MAX_DISTRESS_MESSAGE_LENGTH}
          hint={
            form.dirty ? `${form.values.message.length}/${MAX_DISTRESS_MESSAGE_LENGTH}` : undefined
          }
          errorMessage={t("form.tooLong", { maxLength: MAX_DISTRESS_MESSAGE_LENGTH })}
          returnKeyType="done"
        />
        <View style={styles.group}>
          <Button icon="radio-outline" label={t("form.send")} onPress={form.submitForm} />
          <Button variant="link" label={t("common:actions.cancel")} onPress={onCancel} />
        </View>
      </Card>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ group: { gap: 4 } });
