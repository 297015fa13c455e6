import { useSyncExternalStore } from 'react';

import type { Records } from '@/storage/records';
import type { RecordValues } from '@/types/records';

import { createRequiredContext } from './createRequiredContext';

/** `useRecords` returns the stores without subscribing: use it to make changes. */
export const [RecordsContext, useRecords] = createRequiredContext<Records>('RecordsContext');

/** Returns the value of one record type, and re-renders when it changes. */
export function useRecordValue<Key extends keyof RecordValues>(key: Key): RecordValues[Key] {
  const store = useRecords()[key];
  return useSyncExternalStore(store.subscribe, store.getValue);
}
