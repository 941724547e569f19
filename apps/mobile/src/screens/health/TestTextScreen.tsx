import { useState, type ReactElement } from "react";

import type { App } from "@/automation/app";
import { sendSms } from "@/automation/sendSms";
import { useAppValue, useHomeRegion } from "@/components/appContext";
import { NumberField } from "@/components/NumberField";
import { useBusyAction } from "@/components/useAction";
import { formatPhoneNumber, isSafeToText, parseTypedNumber } from "@/domain/phoneNumber";
import type { AttemptResult } from "@/domain/replyAttempt";
import { getHomeSim } from "@/domain/simCard";
import { translate } from "@/i18n";
import { formatSimCard } from "@/i18n/format";
import { Bubble } from "@/ui/Bubble";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import { Notice, type NoticeProps } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Footnote, Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";

function describeResult(result: AttemptResult, number: string): NoticeProps {
  if (result === "sent") {
    return {
      tone: "success",
      icon: "checkmark-circle",
      text: translate("health.testText.sent", { number }),
    };
  }
  const reason = translate(`statuses.smsErrors.${result}`);
  return {
    tone: "danger",
    icon: "alert-circle",
    text: translate("health.testText.failed", { reason }),
  };
}

export function TestTextScreen(): ReactElement {
  const simCards = useAppValue(({ runtime }) => runtime.device.get().simCards);
  const homeRegion = useHomeRegion();
  const [input, setInput] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [chosenSimLabel, setChosenSimLabel] = useState("");
  const simCard =
    simCards.find((sim) => formatSimCard(sim) === chosenSimLabel) ?? getHomeSim(simCards);
  const [resultNotice, setResultNotice] = useState<NoticeProps | null>(null);
  const [isSending, runAction] = useBusyAction();
  const text = translate("health.testText.message");

  async function sendTestText(app: App): Promise<void> {
    setResultNotice(null);
    const parsed = parseTypedNumber(input, homeRegion);
    if ("error" in parsed) return setError(translate(`common.numberField.errors.${parsed.error}`));
    if (!isSafeToText(parsed.number)) return setError(translate("health.testText.unsafe"));

    const subscriptionId = simCard?.subscriptionId ?? null;
    const result = await sendSms(app, { number: parsed.number, text, subscriptionId });
    setResultNotice(describeResult(result, formatPhoneNumber(parsed.number, homeRegion)));
  }

  function changeInput(value: string): void {
    setError(null);
    setInput(value);
  }

  return (
    <Screen
      header={<BackHeader title={translate("health.testText.title")} />}
      footer={
        <>
          {resultNotice !== null && <Notice {...resultNotice} />}
          <Button
            icon="paper-plane-outline"
            label={translate(isSending ? "common.sending" : "health.testText.send")}
            isBusy={isSending}
            onPress={() => runAction(sendTestText)}
          />
        </>
      }
    >
      <Card>
        <NumberField value={input} error={error} onChangeText={changeInput} />
        <Bubble text={text} />
      </Card>
      {simCards.length > 1 && simCard !== undefined && (
        <Section title={translate("health.testText.sim")}>
          <SegmentedControl
            label={translate("health.testText.sim")}
            values={simCards.map(formatSimCard)}
            selectedValue={formatSimCard(simCard)}
            getLabel={(label) => label}
            onSelect={setChosenSimLabel}
          />
        </Section>
      )}
      <Footnote>{translate("health.testText.footnote")}</Footnote>
    </Screen>
  );
}
