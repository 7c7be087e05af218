import { v4, v5 } from 'uuid';

// Stored ids depend on this value, so it can never change.
const ID_NAMESPACE = '6f1c2a54-8d0b-4c7e-9a35-c0b7e5d41f28';

export function createRandomId(): string {
  return v4();
}

/** Returns the UUIDv5 of a natural key, so that two phones that write the same thing write one row. */
export function createNaturalId(entityType: string, ...keyParts: readonly (string | number)[]): string {
  return v5([entityType, ...keyParts].join(':'), ID_NAMESPACE);
}
