import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  allowsNamePlaceholder,
  countCharacters,
  countSmsSegments,
  findNonGsmCharacter,
  hasNamePlaceholder,
  MAX_MESSAGE_LENGTH,
  SEGMENT_WARNING_THRESHOLD,
  NAME_PLACEHOLDER,
  renderMessage,
  validateMessage,
} from "@/domain/message";
import type { MessageSetting } from "@/domain/settings";
import { translate } from "@/i18n";
import { Bubble } from "@/ui/Bubble";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Section, SectionLabel } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

import { useDebouncedValue } from "./useDebouncedValue";

const INVISIBLE_CHARACTER = /[\s\p{Cf}]/u;

function describeNonGsmCharacter(character: string, count: number): string {
  return INVISIBLE_CHARACTER.test(character)
    ? translate("messages.invisibleNonGsmCharacter")
    : translate("messages.nonGsmCharacter", { character, count });
}

/** Returns an empty string for a message of the usual cost. */
function describeCost(text: string, segmentCount: number): string {
  const sentences: string[] = [];
  const nonGsmCharacter = findNonGsmCharacter(text);
  if (segmentCount > SEGMENT_WARNING_THRESHOLD) {
    sentences.push(translate("messages.longMessage", { count: segmentCount }));
  }
  if (nonGsmCharacter !== null)
    sentences.push(describeNonGsmCharacter(nonGsmCharacter, segmentCount));
  return sentences.join(" ");
}

interface MessageEditorProps {
  field: MessageSetting;
  template: string;
  /** An emptied field is an error only once the user has tried to save. */
  submitCount: number;
  onChange: (template: string) => void;
}

export function MessageEditor({
  field,
  template,
  submitCount,
  onChange,
}: MessageEditorProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<{ start: number; end: number } | null>(null);
  const countedTemplate = useDebouncedValue(template);
  const preview = renderMessage(countedTemplate, translate("messages.previewName"));
  const segmentCount = countSmsSegments(preview);
  const error = validateMessage(template, field);
  const isErrorShown = error !== null && (submitCount > 0 || error === "too_long");
  const cost = error === null ? describeCost(preview, segmentCount) : "";
  const label = translate(`messages.labels.${field}`);
  const maxLength = MAX_MESSAGE_LENGTH;

  // Focus scrolls an invalid field into view.
  const focusIfInvalid = useEffectEvent(() => {
    if (error !== null) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0) focusIfInvalid();
  }, [submitCount]);

  function insertPlaceholder(): void {
    const { start, end } = selectionRef.current ?? { start: template.length, end: template.length };
    onChange(template.slice(0, start) + NAME_PLACEHOLDER + template.slice(end));
    inputRef.current?.focus();
  }

  return (
    <Section title={label}>
      <Card>
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          multiline
          placeholder={translate(`messages.placeholders.${field}`)}
          value={template}
          error={isErrorShown ? translate(`messages.errors.${error}`, { maxLength }) : null}
          onChangeText={onChange}
          onSelectionChange={(event) => {
            selectionRef.current = event.nativeEvent.selection;
          }}
        />
        <View style={styles.toolbar}>
          {allowsNamePlaceholder(field) && (
            <Button
              isCompact
              variant="secondary"
              label={translate("messages.insertName")}
              onPress={insertPlaceholder}
            />
          )}
          <Text
            variant="caption"
            color={error === "too_long" ? "danger" : "muted"}
            style={styles.counter}
          >
            {translate("messages.counter", {
              length: countCharacters(countedTemplate),
              maxLength,
              segmentCount,
            })}
          </Text>
        </View>
        {cost !== "" && <Notice icon="information-circle-outline" text={cost} />}
        {error === null && hasNamePlaceholder(countedTemplate) && (
          <>
            <SectionLabel>{translate("messages.preview")}</SectionLabel>
            <Bubble text={preview} />
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    marginVertical: -4,
  },
  counter: { flexGrow: 1, textAlign: "right" },
});
