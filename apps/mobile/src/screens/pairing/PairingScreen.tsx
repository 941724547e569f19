import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useSettings } from "@/components/appContext";

import { PairedAssistant } from "./PairedAssistant";
import { PairingForm } from "./PairingForm";

/** A pairing link's `code` parameter only fills the form in. */
export function PairingScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  const linkedCode = typeof code === "string" ? code : null;
  const { assistantToken, assistantLabel, isPairingBroken } = useSettings();
  const [isEditing, setIsEditing] = useState(false);
  const workingToken = isPairingBroken ? null : assistantToken;

  function closeForm(): void {
    setIsEditing(false);
    router.setParams({ code: undefined });
  }

  if (workingToken === null || linkedCode !== null || isEditing) {
    return (
      <PairingForm
        key={linkedCode}
        initialCode={linkedCode ?? workingToken ?? ""}
        onPaired={closeForm}
      />
    );
  }
  return (
    <PairedAssistant
      token={workingToken}
      assistant={assistantLabel ?? ""}
      onEdit={() => setIsEditing(true)}
    />
  );
}
