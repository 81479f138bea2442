import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getOutbox, outboxStore } from "@/outbox/outboxStore";
import { warnStorageFailure } from "@/storage/storedValue";
import { useStore } from "@/storage/useStore";
import { Banner } from "@/ui/feedback/Banner";

/** Reports queued writes that cannot be read back. Renders nothing if there are none. */
export function CorruptEntriesBanner(): ReactNode {
  const { t } = useTranslation("outbox");
  const count = useStore(outboxStore).state.corruptKeys.length;
  if (count === 0) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="error"
      message={t("corrupt", { count })}
      action={{
        label: t("dismiss"),
        onPress: () => getOutbox().removeCorruptEntries().catch(warnStorageFailure),
      }}
    />
  );
}
