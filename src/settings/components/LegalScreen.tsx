import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/ui/content/Card";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";
import { Text } from "@/ui/Text";

export function LegalScreen({ documentName }: { documentName: "privacy" | "terms" }): ReactNode {
  const { t } = useTranslation("legal");
  const { title, summary, sections } = t(documentName, { returnObjects: true });
  return (
    <ScrollScreen title={title}>
      <Text variant="cardTitle" style={styles.summary}>
        {summary}
      </Text>
      {sections.map(({ heading, body }) => (
        <Card key={heading} style={styles.section}>
          <Text role="heading" variant="bodyStrong" color="primary">
            {heading}
          </Text>
          <Text selectable>{body}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 4, paddingVertical: 8 },
  section: { gap: 6 },
});
