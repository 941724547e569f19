export interface ContactNumber {
  /** The number as the user saved it. */
  number: string;
  label: string | null;
}

export interface Contact {
  name: string | null;
  firstName: string | null;
  numbers: readonly ContactNumber[];
}
