import { getCollection } from '@/content/collections';

/** Returns the Chinese of every line that a phrase card can show. */
export function getSpokenLines(): string[] {
  const fishParts = getCollection('fishRules', 'zh').filter(({ kind }) => kind === 'part');
  const briefingRoles = getCollection('briefings', 'zh').flatMap(({ roles }) => roles);
  return [
    ...getCollection('toasts', 'zh').map(({ text }) => text),
    ...getCollection('declines', 'zh').flatMap(({ lines }) => lines),
    ...getCollection('waiterCards', 'zh').map(({ line }) => line),
    ...getCollection('situations', 'zh').map(({ line }) => line),
    ...getCollection('glossary', 'zh').map(({ term }) => term),
    ...fishParts.map(({ saying }) => saying),
    ...briefingRoles.map(({ teaLine }) => teaLine),
  ];
}
