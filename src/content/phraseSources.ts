import type { Language, PhraseReference } from '@/types/content';

import { getEntry } from './collections';

/** What a phrase card shows of an entry, in one language. */
interface PhraseSource {
  title?: string;
  lines: string[];
  tip?: string;
}

export function getPhraseSource(reference: PhraseReference, language: Language): PhraseSource {
  switch (reference.kind) {
    case 'toast':
      return { lines: [getEntry('toasts', language, reference.id).text] };
    case 'decline': {
      const { reason, lines, tip } = getEntry('declines', language, reference.id);
      return { title: reason, lines, tip };
    }
    case 'waiter': {
      const { title, line, tip } = getEntry('waiterCards', language, reference.id);
      return { title, lines: [line], tip };
    }
    case 'situation':
      return { lines: [getEntry('situations', language, reference.id).line] };
    case 'fish': {
      const { saying, rule } = getEntry('fishRules', language, reference.id);
      return { lines: [saying], tip: rule };
    }
    case 'term': {
      const { term, meaning } = getEntry('glossary', language, reference.id);
      return { lines: [term], tip: meaning };
    }
    case 'tea-line': {
      const { roles } = getEntry('briefings', language, reference.sceneId);
      const matchingRoles = roles.filter(({ id }) => id === reference.roleId);
      return { lines: matchingRoles.map(({ teaLine }) => teaLine) };
    }
  }
}
