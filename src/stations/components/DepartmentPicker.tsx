import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DepartmentTile } from "@/stations/components/DepartmentTile";
import { StationListSkeleton } from "@/stations/components/StationListSkeleton";
import { listDepartmentOptions } from "@/stations/departmentOptions";
import { useStations } from "@/stations/hooks/useStations";
import { setDepartmentCode } from "@/stations/stationFilters";
import { RowGroup } from "@/ui/content/Card";
import { Row } from "@/ui/content/Row";
import { EmptyState } from "@/ui/feedback/EmptyState";
import { ErrorState } from "@/ui/feedback/ErrorState";
import { SearchField } from "@/ui/forms/SearchField";
import { closeScreen } from "@/ui/layout/closeScreen";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

export function DepartmentPicker(): ReactNode {
  const { t } = useTranslation("stations");
  const [query, setQuery] = useState("");
  const { data: stations, error, refetch } = useStations();

  function selectDepartment(code: string): void {
    setDepartmentCode(code);
    closeScreen();
  }

  if (!stations) {
    return (
      <ScrollScreen title={t("department")}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <StationListSkeleton />}
      </ScrollScreen>
    );
  }
  const options = listDepartmentOptions(stations, query);
  return (
    <ScrollScreen title={t("department")}>
      <SearchField
        placeholder={t("departmentSearchPlaceholder")}
        value={query}
        onChange={setQuery}
      />
      <RowGroup>
        {options.map(({ code, name, stationCount }) => (
          <Row
            key={code}
            leading={<DepartmentTile code={code} />}
            title={name}
            subtitle={t("stationCount", { count: stationCount })}
            onPress={() => selectDepartment(code)}
          />
        ))}
      </RowGroup>
      {options.length === 0 && (
        <EmptyState
          icon="search"
          title={t("noDepartment.title")}
          message={t("noDepartment.message")}
        />
      )}
    </ScrollScreen>
  );
}
