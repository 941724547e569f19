import { useState, type ReactElement } from "react";

import { updateSettings } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import { useSettings } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { validateMessage } from "@/domain/message";
import type { MessageSetting } from "@/domain/settings";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { BackHeader } from "@/ui/Header";
import { Screen } from "@/ui/Screen";
import { Footnote } from "@/ui/Section";
import { showToast } from "@/ui/Toast";

import { MessageEditor } from "./MessageEditor";

export function MessagesScreen(): ReactElement {
  return (
    <MessagesForm title={translate("messages.title")} fields={["knownMessage", "unknownMessage"]} />
  );
}

export function AfterHoursMessageScreen(): ReactElement {
  return (
    <MessagesForm
      title={translate("replyRules.afterHoursSection")}
      fields={["afterHoursMessage"]}
    />
  );
}

interface MessagesFormProps {
  title: string;
  fields: readonly MessageSetting[];
}

function MessagesForm({ title, fields }: MessagesFormProps): ReactElement {
  const settings = useSettings();
  const [edits, setEdits] = useState<Partial<Record<MessageSetting, string>>>({});
  const [submitCount, setSubmitCount] = useState(0);
  const runAction = useAction();
  const templates = { ...settings, ...edits };
  useDiscardGuard(fields.some((field) => templates[field].trim() !== settings[field]));

  async function saveMessages(app: App): Promise<void> {
    setSubmitCount(submitCount + 1);
    if (fields.some((field) => validateMessage(templates[field], field) !== null)) return;
    await updateSettings(
      app,
      Object.fromEntries(fields.map((field) => [field, templates[field].trim()])),
    );
    showToast(translate("messages.saved", { count: fields.length }));
  }

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<Button label={translate("common.save")} onPress={() => runAction(saveMessages)} />}
    >
      {fields.map((field) => (
        <MessageEditor
          key={field}
          field={field}
          template={templates[field]}
          submitCount={submitCount}
          onChange={(template) => setEdits({ ...edits, [field]: template })}
        />
      ))}
      <Footnote>{translate("messages.footnote")}</Footnote>
    </Screen>
  );
}
