import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/i18n/useFormatters";
import { PhotoImage } from "@/photos/PhotoImage";
import { PositionRow } from "@/reports/components/PositionRow";
import type { ReportDraft } from "@/reports/reportForm";
import { Card, RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { useClockSelector } from "@/ui/hooks/useNow";
import { Text } from "@/ui/Text";

type Props = {
  report: ReportDraft;
  photoUrl: string | null;
  badge?: ReactNode;
  recipientRow: ReactNode;
};

/** What the e-mail holds and who receives it. */
export function ReportSummary({ report, photoUrl, badge, recipientRow }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDayAndTime } = useFormatters();
  const time = useClockSelector((now) => formatDayAndTime(report.takenAt, now));
  const identity = report.sharesEmail ? "shared" : "anonymous";
  return (
    <>
      <Card style={styles.card}>
        <PhotoImage
          id={report.photoId}
          url={photoUrl}
          label={t("photo.label")}
          style={styles.photo}
        />
        <View style={styles.labels}>
          <View style={styles.heading}>
            <View>
              <Text role="heading" variant="cardTitle">
                {t(`types.${report.type}`)}
              </Text>
              <Text variant="secondary" color="textMuted">
                {time}
              </Text>
            </View>
            {badge}
          </View>
          {report.note !== "" && <Text>{report.note}</Text>}
        </View>
      </Card>
      <RowGroup>
        {recipientRow}
        <PositionRow position={report} />
        <Row
          icon={report.sharesEmail ? "at" : "eye-off"}
          title={t(`identity.${identity}.title`)}
          subtitle={t(`identity.${identity}.message`)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  photo: { aspectRatio: 16 / 9 },
  labels: { gap: 10, padding: 16 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: 6,
  },
});
