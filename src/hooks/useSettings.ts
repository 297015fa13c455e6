import { useRecords, useRecordValue } from '@/contexts/RecordsContext';
import type { Settings } from '@/types/records';

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const store = useRecords().settings;
  const settings = useRecordValue('settings');
  return [settings, (change) => store.update((current) => ({ ...current, ...change }))];
}
