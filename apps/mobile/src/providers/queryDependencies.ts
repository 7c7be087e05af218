import type { Query } from '@tanstack/react-query';
import type { DatabaseChange, RecordReader } from '@/database';

/** The entity types and local keys that each query has read. */
const dependenciesByQuery = new WeakMap<Query, Set<string>>();

/** Returns a reader that notes what `query` reads through it. */
export function trackDependencies(query: Query, reader: RecordReader): RecordReader {
  const dependencies = dependenciesByQuery.get(query) ?? new Set();
  dependenciesByQuery.set(query, dependencies);
  return {
    getRecord(entityType, id) {
      dependencies.add(entityType);
      return reader.getRecord(entityType, id);
    },
    listRecords(entityType, filter) {
      dependencies.add(entityType);
      return reader.listRecords(entityType, filter);
    },
    countRecords(entityType, filter) {
      dependencies.add(entityType);
      return reader.countRecords(entityType, filter);
    },
    getLocalValue(key) {
      dependencies.add(key);
      return reader.getLocalValue(key);
    },
  };
}

export function isAffectedBy({ entityTypes, localKeys }: DatabaseChange): (query: Query) => boolean {
  const changedNames = [...entityTypes, ...localKeys];
  return (query) => changedNames.some((name) => dependenciesByQuery.get(query)?.has(name));
}
