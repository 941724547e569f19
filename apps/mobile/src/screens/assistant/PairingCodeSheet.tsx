import type { ReactElement } from "react";

import { Sheet } from "@/ui/Sheet";

import { PairingCodePanel } from "./PairingCodePanel";

export function PairingCodeSheet(): ReactElement {
  return (
    <Sheet>
      <PairingCodePanel />
    </Sheet>
  );
}
