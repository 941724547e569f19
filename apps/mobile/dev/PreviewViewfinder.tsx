import type { ReactElement } from "react";

import { createPairingLink } from "@/domain/pairingCode";
import type { ViewfinderProps } from "@/services/qrScanner";

import { readSnapshot } from "./phoneSnapshot";
import { OTHER_PHONE_ID } from "./previewOptions";

/** Returns the text of the QR code that the other phone shows, or an empty string. */
function readOtherPhoneQrCode(): string {
  const registration = new Map(readSnapshot(OTHER_PHONE_ID)?.storageItems).get("registration");
  const { pairingCode } = JSON.parse(registration ?? "{}") as { pairingCode?: string | null };
  return pairingCode ? createPairingLink(pairingCode) : "";
}

export function PreviewViewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <button className="preview-viewfinder" onClick={() => onScan(readOtherPhoneQrCode())}>
      Point at phone {OTHER_PHONE_ID}
    </button>
  );
}
