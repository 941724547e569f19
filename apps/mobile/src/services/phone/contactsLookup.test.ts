import { Contact } from "expo-contacts";

import { contactsLookup } from "./contactsLookup";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn(), presentPicker: jest.fn() },
  ContactField: { FULL_NAME: "fullName", GIVEN_NAME: "givenName", PHONES: "phones" },
}));

const details = {
  fullName: "Ana Silva",
  givenName: "Ana",
  phones: [{ id: "1", number: "(202) 555-0143", label: "mobile" }],
};

const expectedContact = {
  name: "Ana Silva",
  firstName: "Ana",
  numbers: [{ number: "(202) 555-0143", label: "mobile" }],
};

it("lists each contact's names and numbers", async () => {
  Contact.getAllDetails.mockResolvedValue([details]);

  expect(await contactsLookup.listContacts()).toEqual([expectedContact]);
});

it("lists a contact that was saved after the previous call", async () => {
  Contact.getAllDetails.mockResolvedValueOnce([]).mockResolvedValueOnce([details]);
  await contactsLookup.listContacts();

  expect(await contactsLookup.listContacts()).toHaveLength(1);
});

it("converts empty and missing names to null", async () => {
  Contact.getAllDetails.mockResolvedValue([{ fullName: "", phones: [] }]);

  expect(await contactsLookup.listContacts()).toMatchObject([{ name: null, firstName: null }]);
});

it("omits a phone entry without a number", async () => {
  const phones = [
    { id: "1", number: null },
    { id: "2", number: "72345" },
  ];
  Contact.getAllDetails.mockResolvedValue([{ ...details, phones }]);

  const [contact] = await contactsLookup.listContacts();

  expect(contact.numbers).toEqual([{ number: "72345", label: null }]);
});

it("returns the picked contact", async () => {
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => details });

  expect(await contactsLookup.pickContact()).toEqual(expectedContact);
});

it("returns null when the picker is cancelled", async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await contactsLookup.pickContact()).toBeNull();
});
