import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { useAction } from "@/components/useAction";
import { useAddToList } from "@/components/useAddToList";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import type { Contact } from "@/domain/contact";
import { parseListName, type ListCandidate } from "@/domain/numberList";
import { translate } from "@/i18n";
import { BackHeader } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";

import { ContactNumbersForm } from "./ContactNumbersForm";
import { TypedNumberForm } from "./TypedNumberForm";

export function AddNumberScreen(): ReactElement {
  const list = parseListName(useLocalSearchParams().list);
  const [input, setInput] = useState("");
  const [contact, setContact] = useState<Contact | null>(null);
  const [isAdded, setIsAdded] = useState(false);
  const addToList = useAddToList();
  const runAction = useAction();

  useDiscardGuard(!isAdded && input.trim() !== "");
  // Leaves in an effect, which runs after the discard guard is released.
  useEffect(() => {
    if (isAdded) navigateBack();
  }, [isAdded]);

  const formProps = {
    list,
    header: (
      <BackHeader title={translate("lists.addTo", { list: translate(`lists.names.${list}`) })} />
    ),
    onAdd: (candidates: ListCandidate[]): void =>
      runAction(async () => setIsAdded(await addToList(list, candidates))),
  };

  return contact === null ? (
    <TypedNumberForm
      {...formProps}
      input={input}
      onChangeInput={setInput}
      onPickContact={setContact}
    />
  ) : (
    <ContactNumbersForm {...formProps} contact={contact} onCancel={() => setContact(null)} />
  );
}
