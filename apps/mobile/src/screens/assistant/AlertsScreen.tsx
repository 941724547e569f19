import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { processPendingWork } from "@/automation/processPendingWork";
import { useAppValue } from "@/components/appContext";
import { DayList } from "@/components/DayList";
import { StorageNotices } from "@/components/StorageNotices";
import { useBusyAction } from "@/components/useAction";
import { translate } from "@/i18n";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { LargeHeader } from "@/ui/Header";
import { ScreenFrame } from "@/ui/Screen";

import { AlertRow } from "./AlertRow";
import { ConnectionNotices } from "./ConnectionNotices";
import { PairingCodePanel } from "./PairingCodePanel";
import { PairingCodeSummary } from "./PairingCodeSummary";

export function AlertsScreen(): ReactElement {
  const alerts = useAppValue(({ stores }) => stores.receivedAlerts.getAll());
  const pairingCode = useAppValue(({ stores }) => stores.registration.get().pairingCode);
  const [isRefreshing, runAction] = useBusyAction();
  const onRefresh = (): void => runAction(processPendingWork);

  return (
    <ScreenFrame>
      <LargeHeader title={translate("assistant.title")} />
      <DayList
        records={alerts}
        Row={AlertRow}
        estimatedItemHeight={65}
        refresh={{ refreshing: isRefreshing, onRefresh }}
        header={
          <View style={styles.header}>
            {alerts.length > 0 && pairingCode !== null ? (
              <PairingCodeSummary code={pairingCode} />
            ) : (
              <Card>
                <PairingCodePanel />
              </Card>
            )}
            <StorageNotices />
            {pairingCode !== null && <ConnectionNotices hasAlerts={alerts.length > 0} />}
          </View>
        }
        emptyState={
          pairingCode === null ? null : (
            <EmptyState
              icon="notifications"
              title={translate("assistant.empty")}
              description={translate("assistant.emptyDescription")}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
