/** Values of Android's `CallLog.Calls.TYPE`. */
export const CallType = {
  incoming: 1,
  outgoing: 2,
  missed: 3,
  voicemail: 4,
  rejected: 5,
  blocked: 6,
  answeredElsewhere: 7,
} as const;

/** The `NUMBER_PRESENTATION` of a caller who shows their number. */
export const PRESENTATION_ALLOWED = 1;

const TELEPHONY_PACKAGE = "com.android.phone";

export interface CallLogRow {
  /** Epoch milliseconds. */
  startedAt: number;
  type: number;
  /** The caller ID as the network gave it. Empty when there is none. */
  number: string;
  presentation: number;
  /** The upper-case ISO 3166-1 alpha-2 code of the country that the phone was in. */
  region: string | null;
  durationSeconds: number;
  /** The package of the row's `PHONE_ACCOUNT_COMPONENT_NAME`. */
  accountPackage: string | null;
  /** The subscription that the row's phone account resolves to. */
  subscriptionId: number | null;
}

/** False for a row that a VoIP app wrote. */
function isCellularCall(row: CallLogRow): boolean {
  return (
    row.accountPackage === null ||
    row.accountPackage === TELEPHONY_PACKAGE ||
    row.subscriptionId !== null
  );
}

export function isMissedCall(row: CallLogRow): boolean {
  return (row.type === CallType.missed || row.type === CallType.rejected) && isCellularCall(row);
}

export function isConnectedCall(row: CallLogRow): boolean {
  if (row.type === CallType.outgoing) return row.durationSeconds > 0;
  return row.type === CallType.incoming || row.type === CallType.answeredElsewhere;
}
