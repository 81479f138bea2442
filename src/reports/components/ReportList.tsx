import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { ReportRow, ReportRowsSkeleton } from "@/reports/components/ReportRow";
import { useReports } from "@/reports/hooks/useReports";
import { ListCell } from "@/ui/content/ListCell";
import { Button } from "@/ui/controls/Button";
import { OfflineBanner } from "@/ui/feedback/Banner";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { useRefreshControl } from "@/ui/hooks/useRefreshControl";

export function ReportList(): ReactNode {
  const { t } = useTranslation("reports");
  const { reports, query } = useReports();
  const refreshControl = useRefreshControl(query.refetch);
  const openForm = useGatedAction("premium", () => router.navigate("/reports/new"));
  const newReportAction = { label: t("newReport"), onPress: openForm };

  if (query.data && reports.length === 0) {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("empty.title")}
        message={t("empty.message")}
        action={newReportAction}
      />
    );
  }

  function renderContent(): ReactNode {
    if (reports.length === 0) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ReportRowsSkeleton />
      );
    }
    return (
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === reports.length - 1}>
            <ReportRow report={item} />
          </ListCell>
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    );
  }

  // The button does not wait for the list: a first report can be made with no connection.
  return (
    <>
      {reports.length > 0 && <OfflineBanner hasRefreshFailed={query.isError} />}
      <View style={styles.content}>{renderContent()}</View>
      <Button icon="camera" {...newReportAction} />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
