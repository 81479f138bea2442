import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { BACKEND_ADDRESS } from "@/dev/app/backendAddress";
import { getControlUrl } from "@/dev/backend/config";
import { sendCommand } from "@/dev/backend/sendCommand";
import type { FakePhonePush } from "@/dev/fakes/fakePhonePush";
import type { PushPayload } from "@/domain/notifications/push";
import { Row } from "@/ui/content/Row";
import { IconButton } from "@/ui/controls/IconButton";
import { CARD_RADIUS, defineThemedStyles, FLOATING_SHADOW } from "@/ui/theme";

const POLL_INTERVAL_MS = 2_000;

/** Stands in for the system's notification banner: shows each push that the fake records. */
export function PushBanner({ push }: { push: FakePhonePush }): ReactNode {
  const styles = useStyles();
  const [payload, setPayload] = useState<PushPayload>();

  useEffect(() => {
    let previousCount = Infinity;
    async function showNewPush(): Promise<void> {
      const request = sendCommand<PushPayload[]>(getControlUrl(BACKEND_ADDRESS), [
        "pushes",
        push.tokenValue,
      ]);
      // The request fails while the device is offline; the push then arrives on reconnection.
      const payloads = await request.catch(() => null);
      if (!payloads) return;
      if (payloads.length > previousCount) setPayload(payloads.at(-1));
      previousCount = payloads.length;
    }
    void showNewPush();
    const timer = setInterval(showNewPush, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [push]);

  if (!payload) return null;
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        <Row
          icon="notifications"
          title={payload.title}
          subtitle={payload.body}
          accessory={null}
          onPress={() => {
            setPayload(undefined);
            push.openNotification(payload.target);
          }}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label="Dismiss"
        onPress={() => setPayload(undefined)}
      />
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  banner: {
    position: "absolute",
    top: 56,
    left: 8,
    right: 8,
    flexDirection: "row",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1 },
}));
