import { useRecordValue } from '@/contexts/RecordsContext';
import { buildBriefing } from '@/domain/briefing';

import { useEntry } from './useContent';

/** Returns the stored choices, with their occasion and the briefing that follows from them. */
export function useBriefing() {
  const choices = useRecordValue('briefing');
  const occasion = useEntry('briefings', choices.sceneId);
  return { choices, occasion, briefing: buildBriefing(occasion, choices) };
}
