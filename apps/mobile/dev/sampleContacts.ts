import type { Contact } from "@/domain/contact";

const LABELS = ["Mobile", "Work", "Home"];

function createContact(name: string, firstName: string | null, numbers: string[]): Contact {
  return {
    name,
    firstName,
    numbers: numbers.map((number, index) => ({ number, label: LABELS[index] ?? null })),
  };
}

/** The preview phone's address book. Every number is in a range reserved for fiction. */
export const SAMPLE_CONTACTS: Contact[] = [
  createContact("Maya Okafor", "Maya", ["(415) 555-0188"]),
  createContact("Daniel Lindqvist", "Daniel", ["415-555-0121"]),
  createContact("Priya Raman", "Priya", ["+1 628 555 0164", "(628) 555-0165", "+44 20 7946 0321"]),
  createContact("Hillside School", null, ["(415) 555-0109"]),
  createContact("Zoë Marchetti", "Zoë", ["2025550177"]),
  createContact("Dr. Maximiliana Featherstonehaugh-Cholmondeley of Westminster", "Maximiliana", [
    "(202) 555-0190",
  ]),
  createContact("Sam Emailonly", "Sam", []),
];
