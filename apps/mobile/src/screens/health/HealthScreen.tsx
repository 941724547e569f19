import { router } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { processPendingWork, requestRun } from "@/automation/processPendingWork";
import { useApp, useAppValue, useSettings } from "@/components/appContext";
import { StorageNotices } from "@/components/StorageNotices";
import { useBusyAction } from "@/components/useAction";
import type { PowerStatus } from "@/domain/health";
import { translate } from "@/i18n";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { LoadingState } from "@/ui/EmptyState";
import { BackHeader } from "@/ui/Header";
import { Notice } from "@/ui/Notice";
import { LinkRow, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Spinner } from "@/ui/Spinner";

import type { HealthCheck } from "./healthCheck";
import { useAssistantChecks } from "./useAssistantChecks";
import { useReplyChecks } from "./useReplyChecks";

export function HealthScreen(): ReactElement {
  const app = useApp();
  const powerStatus = useAppValue(({ runtime }) => runtime.diagnostics.get()?.powerStatus);
  const [isChecking, runAction] = useBusyAction();
  useEffect(() => requestRun(app), [app]);

  return (
    <Screen header={<BackHeader title={translate("health.title")} />}>
      <StorageNotices />
      {powerStatus === undefined ? (
        <LoadingState label={translate("health.checking")} />
      ) : (
        <HealthReport powerStatus={powerStatus} />
      )}
      <RowGroup>
        <LinkRow
          icon="paper-plane-outline"
          title={translate("health.testText.title")}
          caption={translate("health.testText.caption")}
          onPress={() => router.navigate("/test-text")}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="refresh"
        label={translate("health.checkAgain")}
        isBusy={isChecking}
        onPress={() => runAction(processPendingWork)}
      />
    </Screen>
  );
}

function HealthReport({ powerStatus }: { powerStatus: PowerStatus }): ReactElement {
  const { automationOn } = useSettings();
  const replyChecks = useReplyChecks(powerStatus);
  const assistantChecks = useAssistantChecks();
  const count = [...replyChecks, ...assistantChecks].filter((check) => check.fix !== null).length;

  return (
    <>
      {count > 0 ? (
        <Notice icon="warning-outline" text={translate("health.problemCount", { count })} />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={translate(automationOn ? "health.allGood" : "health.allGoodButPaused")}
        />
      )}
      <CheckSection title={translate("health.repliesSection")} checks={replyChecks} />
      {assistantChecks.length > 0 && (
        <CheckSection title={translate("health.alertsSection")} checks={assistantChecks} />
      )}
    </>
  );
}

function CheckSection({ title, checks }: { title: string; checks: HealthCheck[] }): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {checks.map((check) => (
          <Row
            key={check.title}
            icon={check.icon}
            tone={check.fix === null ? "accent" : "warning"}
            title={check.title}
            caption={check.caption}
            accessory={<CheckResult {...check} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CheckResult({ title, fix, isRunning }: HealthCheck): ReactElement {
  if (isRunning) return <Spinner />;
  if (fix === null) return <Badge icon="checkmark" tone="success" label={translate("health.ok")} />;
  return (
    <Button
      {...fix}
      isCompact
      accessibilityLabel={translate("health.fixNamed", { action: fix.label, check: title })}
    />
  );
}
