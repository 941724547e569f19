import type { ReactElement } from "react";

import { LogLoadFailureNotice } from "@/components/LogStatus";
import { StorageNotices } from "@/components/StorageNotices";
import { translate } from "@/i18n";
import { LargeHeader } from "@/ui/Header";
import { Screen } from "@/ui/Screen";

import { ActivityChart } from "./ActivityChart";
import { AutomationCard } from "./AutomationCard";
import { HomeNotices } from "./HomeNotices";
import { RecentCalls } from "./RecentCalls";
import { Shortcuts } from "./Shortcuts";
import { StatTiles } from "./StatTiles";

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<LargeHeader title={translate("common.appName")} />}>
      <AutomationCard />
      <StorageNotices />
      <LogLoadFailureNotice />
      <HomeNotices />
      <StatTiles />
      <RecentCalls />
      <ActivityChart />
      <Shortcuts />
    </Screen>
  );
}
