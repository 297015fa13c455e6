import { useRecordValue } from '@/contexts/RecordsContext';
import { listMistakes, type MistakeEntry } from '@/domain/mistakes';

import { useCollection } from './useContent';

/** Returns the mistakes to show, each with its question, most recent first. */
export function useMistakes(): MistakeEntry[] {
  return listMistakes(useRecordValue('mistakes'), useCollection('questions'));
}
