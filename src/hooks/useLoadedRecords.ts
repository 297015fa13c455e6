import { useEffect, useState } from 'react';

import type { StorageService } from '@/services/storage';
import { createRecords, synchronizeRecords, type Records } from '@/storage/records';

/** Returns the record stores once their files have been read, and `null` until then. */
export function useLoadedRecords(storage: StorageService): Records | null {
  const [loadedRecords, setLoadedRecords] = useState<Records | null>(null);

  useEffect(() => {
    const records = createRecords(storage);
    void synchronizeRecords(records).then(() => setLoadedRecords(records));
  }, [storage]);

  return loadedRecords;
}
