import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { setFollowUp } from "@/automation/actions/logActions";
import type { App } from "@/automation/app";
import { useHomeRegion, use24HourClock, useNow } from "@/components/appContext";
import { CallerAvatar } from "@/components/CallerAvatar";
import { getTextBadge } from "@/components/entryStatus";
import { LogLoadFailureNotice, WhenLogLoaded } from "@/components/LogStatus";
import { useAction } from "@/components/useAction";
import { useContactCaller } from "@/components/useContactCaller";
import { useOpenCallbacks } from "@/components/useOpenCallbacks";
import type { Callback } from "@/domain/callback";
import { translate } from "@/i18n";
import { formatCaller, formatShortDateTime, joinCaption } from "@/i18n/format";
import { Badge } from "@/ui/Badge";
import { Button, ButtonRow } from "@/ui/Button";
import { CardSegment } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { BackHeader } from "@/ui/Header";
import { Row } from "@/ui/Row";
import { ScreenFrame } from "@/ui/Screen";
import { Footnote } from "@/ui/Section";
import { showToast } from "@/ui/Toast";
import { VirtualList } from "@/ui/VirtualList";

export function CallbacksScreen(): ReactElement {
  const callbacks = useOpenCallbacks();
  const { bottom } = useSafeAreaInsets();

  return (
    <ScreenFrame>
      <BackHeader title={translate("callbacks.title")} />
      <VirtualList
        items={callbacks.map((callback) => ({ id: callback.latestEntry.number, callback }))}
        renderItem={({ callback }) => <CallbackCard {...callback} />}
        estimatedItemHeight={134}
        bottomInset={bottom}
        header={
          <View style={styles.header}>
            <Footnote>{translate("callbacks.description")}</Footnote>
            <LogLoadFailureNotice />
          </View>
        }
        emptyState={
          <WhenLogLoaded>
            <EmptyState
              icon="checkmark-done"
              title={translate("callbacks.empty")}
              description={translate("callbacks.emptyDescription")}
            />
          </WhenLogLoaded>
        }
      />
    </ScreenFrame>
  );
}

function CallbackCard({ latestEntry: entry, callCount }: Callback): ReactElement {
  const now = useNow();
  const uses24HourClock = use24HourClock();
  const caller = formatCaller(entry, useHomeRegion());
  const contactCaller = useContactCaller();
  const runAction = useAction();

  async function markDone(app: App): Promise<void> {
    await setFollowUp(app, entry.id, "done");
    showToast(translate("callbacks.markedDone", { caller }), {
      action: {
        label: translate("common.undo"),
        onPress: () => runAction(() => setFollowUp(app, entry.id, null)),
      },
    });
  }

  return (
    <View style={styles.card}>
      <CardSegment isFirst isLast>
        <Row
          titleLineLimit={2}
          leading={<CallerAvatar entry={entry} />}
          title={caller}
          accessory={<Badge {...getTextBadge(entry)} />}
          caption={joinCaption(
            translate("callbacks.callCount", { count: callCount }),
            formatShortDateTime(entry.callAt, now, uses24HourClock),
          )}
        />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              isCompact
              label={translate("common.contact.call")}
              accessibilityLabel={translate("common.contact.callCaller", { caller })}
              onPress={() => contactCaller("call", entry.number)}
            />
            <Button
              isCompact
              variant="secondary"
              label={translate("common.contact.text")}
              accessibilityLabel={translate("common.contact.textCaller", { caller })}
              onPress={() => contactCaller("text", entry.number)}
            />
            <Button
              isCompact
              variant="neutral"
              label={translate("common.done")}
              accessibilityLabel={translate("callbacks.doneWith", { caller })}
              onPress={() => runAction(markDone)}
            />
          </ButtonRow>
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  card: { paddingTop: 12 },
  actions: { paddingHorizontal: 16, paddingBottom: 8 },
});
