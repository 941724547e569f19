import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_LOG_ENTRY_COUNT } from "@/domain/logEntry";
import { DUPLICATE_WINDOW_MINUTES, MAX_AUTOMATIC_TEXTS_PER_HOUR } from "@/domain/replyHistory";
import { translate } from "@/i18n";
import { formatCount } from "@/i18n/format";
import { RowGroup } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { BackHeader } from "@/ui/Header";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

const LIMITS = {
  windowMinutes: DUPLICATE_WINDOW_MINUTES,
  textsPerHour: MAX_AUTOMATIC_TEXTS_PER_HOUR,
  entryCount: formatCount(MAX_LOG_ENTRY_COUNT),
};

const SECTIONS = [
  {
    name: "privacy",
    facts: [
      { name: "onPhone", icon: "phone-portrait-outline" },
      { name: "shared", icon: "paper-plane-outline" },
      { name: "erased", icon: "trash-outline" },
    ],
  },
  {
    name: "limits",
    facts: [
      { name: "flooding", icon: "speedometer-outline" },
      { name: "costs", icon: "wallet-outline" },
      { name: "late", icon: "hourglass-outline" },
      { name: "history", icon: "albums-outline" },
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version ?? "";
  return (
    <Screen header={<BackHeader title={translate("settings.about.title")} />}>
      <View>
        <EmptyState
          title={translate("common.appName")}
          description={translate("settings.about.version", { version })}
        />
      </View>
      {SECTIONS.map((section) => (
        <Section key={section.name} title={translate(`settings.about.${section.name}`)}>
          <RowGroup>
            {section.facts.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={translate(`settings.about.${name}`, LIMITS)}
                caption={translate(`settings.about.${name}Caption`, LIMITS)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
