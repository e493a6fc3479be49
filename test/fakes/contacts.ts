import type { Contacts } from '../../src/platform/contacts';
import type { FakePermissions } from './permissions';

interface FakeContact {
  uri: string;
  name: string;
  numbers: string[];
}

export interface FakeContacts extends Contacts {
  entries: FakeContact[];
}

export function createFakeContacts(permissions: FakePermissions): FakeContacts {
  function findContacts(
    predicate: (contact: FakeContact) => boolean,
  ): FakeContact[] {
    return permissions.status.canReadContacts
      ? fake.entries.filter(predicate)
      : [];
  }

  const fake: FakeContacts = {
    entries: [],
    getNumbers: async contactUri =>
      findContacts(contact => contact.uri === contactUri).flatMap(
        contact => contact.numbers,
      ),
    findNamesByNumber: async mobileNumber =>
      findContacts(contact => contact.numbers.includes(mobileNumber)).map(
        contact => contact.name,
      ),
    findNumbersByName: async name =>
      findContacts(
        contact => contact.name.toLowerCase() === name.toLowerCase(),
      ).flatMap(contact => contact.numbers),
  };
  return fake;
}
