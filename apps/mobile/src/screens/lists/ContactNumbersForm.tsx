import { useState, type ReactElement } from "react";

import { useAppValue, useHomeRegion } from "@/components/appContext";
import type { Contact } from "@/domain/contact";
import { formatPhoneNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { joinCaption } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Touchable } from "@/ui/Touchable";

import type { AddFormProps } from "./TypedNumberForm";

interface ContactNumbersFormProps extends AddFormProps {
  contact: Contact;
  onCancel: () => void;
}

export function ContactNumbersForm(props: ContactNumbersFormProps): ReactElement {
  const { list, header, contact, onAdd, onCancel } = props;
  const listEntries = useAppValue(({ stores }) => stores.lists.getAll());
  const homeRegion = useHomeRegion();
  const [selectedNumbers, setSelectedNumbers] = useState(
    contact.numbers.map(({ number }) => number),
  );

  function toggleNumber(number: string): void {
    const otherNumbers = selectedNumbers.filter((selectedNumber) => selectedNumber !== number);
    setSelectedNumbers(selectedNumbers.includes(number) ? otherNumbers : [...otherNumbers, number]);
  }

  function describeMembership(number: string): string | null {
    const entry = listEntries.find((listEntry) => listEntry.number === number);
    if (entry === undefined) return null;
    return translate("lists.alreadyListed", { list: translate(`lists.names.${entry.list}`) });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={translate("lists.addNumbers", { count: selectedNumbers.length })}
          isDisabled={selectedNumbers.length === 0}
          onPress={() => onAdd(selectedNumbers.map((number) => ({ number, name: contact.name })))}
        />
      }
    >
      <Section
        title={contact.name ?? translate("lists.contacts.unnamed")}
        footnote={translate(`lists.descriptions.${list}`)}
      >
        <RowGroup>
          {contact.numbers.map(({ number, label }) => {
            const isSelected = selectedNumbers.includes(number);
            return (
              <Touchable
                key={number}
                role="checkbox"
                aria-checked={isSelected}
                onPress={() => toggleNumber(number)}
              >
                <Row
                  icon="call-outline"
                  title={formatPhoneNumber(number, homeRegion)}
                  caption={joinCaption(label, describeMembership(number)) || undefined}
                  trailing={
                    <Icon
                      name={isSelected ? "checkbox" : "square-outline"}
                      color={isSelected ? "accent" : "muted"}
                      size={26}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </Section>
      <Button
        variant="secondary"
        label={translate("lists.contacts.someoneElse")}
        onPress={onCancel}
      />
    </Screen>
  );
}
