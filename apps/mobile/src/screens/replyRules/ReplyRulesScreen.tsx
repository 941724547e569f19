import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppValue, useSettings } from "@/components/appContext";
import { useSaveSettings } from "@/components/useSaveSettings";
import { isSimDisabled } from "@/domain/settings";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import { LinkRow, ToggleRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

import { WeeklyHoursEditor } from "./WeeklyHoursEditor";

export function ReplyRulesScreen(): ReactElement {
  const { replyHoursOn, repliesToForeignNumbers } = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Screen header={<BackHeader title={translate("replyRules.title")} />}>
      <Section title={translate("replyRules.hoursSection")}>
        <RowGroup>
          <ToggleRow
            icon="time-outline"
            title={translate("replyRules.hours")}
            caption={translate(replyHoursOn ? "replyRules.hoursOn" : "replyRules.hoursOff")}
            isOn={replyHoursOn}
            onChange={(isOn) => saveSettings({ replyHoursOn: isOn })}
          />
        </RowGroup>
        {replyHoursOn && <WeeklyHoursEditor />}
      </Section>
      {replyHoursOn && <AfterHoursSection />}
      <SimSection />
      <Section
        title={translate("replyRules.foreignSection")}
        footnote={translate("replyRules.foreignFootnote")}
      >
        <RowGroup>
          <ToggleRow
            icon="globe-outline"
            title={translate("replyRules.foreign")}
            caption={translate(
              repliesToForeignNumbers ? "replyRules.foreignOn" : "replyRules.notTexted",
            )}
            isOn={repliesToForeignNumbers}
            onChange={(isOn) => saveSettings({ repliesToForeignNumbers: isOn })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function AfterHoursSection(): ReactElement {
  const { repliesAfterHours, afterHoursMessage } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Section title={translate("replyRules.afterHoursSection")}>
      <RowGroup>
        <ToggleRow
          icon="moon-outline"
          title={translate("replyRules.afterHours")}
          caption={translate(
            repliesAfterHours ? "replyRules.afterHoursOn" : "replyRules.notTexted",
          )}
          isOn={repliesAfterHours}
          onChange={(isOn) => saveSettings({ repliesAfterHours: isOn })}
        />
        {repliesAfterHours && (
          <LinkRow
            icon="chatbubble-ellipses-outline"
            title={translate("messages.labels.afterHoursMessage")}
            caption={afterHoursMessage}
            captionLineLimit={2}
            onPress={() => router.navigate("/after-hours-message")}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function SimSection(): ReactElement | null {
  const simCards = useAppValue(({ runtime }) => runtime.device.get().simCards);
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const isEnabled = (subscriptionId: number): boolean => !isSimDisabled(settings, subscriptionId);
  // A single SIM keeps its switch while it is off, or nothing could turn it on again.
  if (simCards.length < 2 && simCards.every((sim) => isEnabled(sim.subscriptionId))) return null;

  function setSimEnabled(subscriptionId: number, isOn: boolean): void {
    saveSettings(({ disabledSubscriptionIds }) => {
      const otherIds = disabledSubscriptionIds.filter((id) => id !== subscriptionId);
      return { disabledSubscriptionIds: isOn ? otherIds : [...otherIds, subscriptionId] };
    });
  }

  return (
    <Section title={translate("replyRules.simSection")}>
      <RowGroup>
        {simCards.map(({ subscriptionId, slotIndex, label }) => (
          <ToggleRow
            key={subscriptionId}
            icon="cellular-outline"
            title={translate("replyRules.simSlot", { slot: slotIndex + 1 })}
            caption={label || undefined}
            isOn={isEnabled(subscriptionId)}
            onChange={(isOn) => setSimEnabled(subscriptionId, isOn)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
