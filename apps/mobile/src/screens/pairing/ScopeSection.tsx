import type { ReactElement } from "react";

import { ContactsAccessNotice } from "@/components/ContactsAccessNotice";
import { ALERT_SCOPES, type AlertScope } from "@/domain/settings";
import { translate } from "@/i18n";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";

interface ScopeSectionProps {
  scope: AlertScope;
  onSelect: (scope: AlertScope) => void;
}

export function ScopeSection({ scope, onSelect }: ScopeSectionProps): ReactElement {
  const title = translate("pairing.scopeTitle");
  return (
    <Section title={title} footnote={translate(`pairing.scopeDescriptions.${scope}`)}>
      <SegmentedControl
        label={title}
        values={ALERT_SCOPES}
        selectedValue={scope}
        getLabel={(value) => translate(`pairing.scopes.${value}`)}
        onSelect={onSelect}
      />
      <ContactsAccessNotice text={translate("pairing.noContacts")} />
    </Section>
  );
}
