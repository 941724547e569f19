import { router } from "expo-router";
import type { ReactElement } from "react";

import { isAutomationActive } from "@/automation/deviceState";
import { useAppValue, useSettings } from "@/components/appContext";
import { LIST_ICONS } from "@/components/listIcons";
import { useSaveSettings } from "@/components/useSaveSettings";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import { LinkRow, Row, ToggleRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

import { DndCard } from "./DndCard";
import { DndNotices } from "./DndNotices";

export function DoNotDisturbScreen(): ReactElement {
  const { dndOn, privateNumbersRing } = useSettings();
  const areCallersTexted = useAppValue(isAutomationActive);
  const whitelistCount = useAppValue(
    ({ stores }) => stores.lists.getAll().filter((entry) => entry.list === "whitelist").length,
  );
  const saveSettings = useSaveSettings();

  return (
    <Screen header={<BackHeader title={translate("doNotDisturb.title")} />}>
      <DndCard />
      {dndOn && <DndNotices />}
      <Section
        title={translate("doNotDisturb.outcomes")}
        footnote={translate("doNotDisturb.footnote")}
      >
        <RowGroup>
          <Row
            {...LIST_ICONS.whitelist}
            title={translate("doNotDisturb.listed")}
            caption={translate("doNotDisturb.listedCaption")}
          />
          <Row
            icon="volume-mute-outline"
            tone="muted"
            title={translate("doNotDisturb.others")}
            caption={translate(
              areCallersTexted ? "doNotDisturb.othersCaption" : "doNotDisturb.othersCaptionPaused",
            )}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon="people-outline"
            title={translate("lists.names.whitelist")}
            caption={translate("lists.numberCount", { count: whitelistCount })}
            onPress={() => router.dismissTo({ pathname: "/lists", params: { list: "whitelist" } })}
          />
          <ToggleRow
            {...LIST_ICONS.private}
            title={translate("doNotDisturb.privateRing")}
            caption={translate("doNotDisturb.privateRingCaption")}
            isOn={privateNumbersRing}
            onChange={(isOn) => saveSettings({ privateNumbersRing: isOn })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
