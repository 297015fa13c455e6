import type { SearchDocument } from '@/domain/handbookSearch';
import type { EntryKind, Language } from '@/types/content';

import { getCollection, getEntry } from './collections';
import { getPinyin } from './phrases';

function createDocuments<Entry extends { id: string; keywords: string[] }>(
  kind: EntryKind,
  entries: Entry[],
  getTexts: (entry: Entry) => [title: string, ...lines: string[]],
): SearchDocument[] {
  return entries.map((entry) => {
    const [title, ...lines] = getTexts(entry);
    return { kind, id: entry.id, title, lines, keywords: entry.keywords };
  });
}

/** A term is found by its Chinese and by its pinyin, spaced or not, in either language. */
function createTermDocuments(language: Language): SearchDocument[] {
  return getCollection('glossary', language).map(({ id, term, meaning, keywords }) => {
    const chinese = getEntry('glossary', 'zh', id).term;
    const pinyin = getPinyin(chinese);
    return {
      kind: 'term',
      id,
      title: language === 'zh' ? term : `${chinese} · ${term}`,
      lines: [meaning],
      keywords: [...keywords, pinyin.join(' '), pinyin.join('')],
    };
  });
}

/** Returns every entry of the handbook but the quiz. Matches of equal rank keep this order. */
export function getSearchDocuments(language: Language): SearchDocument[] {
  return [
    ...createDocuments('decline', getCollection('declines', language), (decline) => [
      decline.reason,
      ...decline.lines,
      decline.tip,
    ]),
    ...createDocuments('safety', getCollection('safety', language), (topic) => [
      topic.title,
      ...topic.items,
    ]),
    ...createDocuments('waiter', getCollection('waiterCards', language), (card) => [
      card.title,
      card.line,
      card.tip,
    ]),
    ...createDocuments('seat', getCollection('seatRoles', language), (seat) => [
      seat.role,
      seat.position,
      ...seat.duties,
      ...seat.taboos,
    ]),
    ...createTermDocuments(language),
    ...createDocuments('situation', getCollection('situations', language), (situation) => [
      situation.title,
      situation.advice,
      situation.line,
    ]),
    ...createDocuments('act', getCollection('acts', language), (act) => [
      act.title,
      act.summary,
      ...act.items.map(({ text }) => text),
    ]),
    ...createDocuments('fish', getCollection('fishRules', language), (rule) => [
      rule.saying,
      rule.rule,
      rule.part,
    ]),
    ...createDocuments('scene', getCollection('sceneGuides', language), (scene) => [
      scene.name,
      scene.summary,
      scene.seating,
      ...scene.drinking,
    ]),
    ...createDocuments('region', getCollection('regions', language), (region) => [
      region.city,
      region.note,
      ...region.customs,
      ...region.dishes.flatMap(({ name, description }) => [name, description]),
      region.tip,
    ]),
    ...createDocuments('maxim', getCollection('maxims', language), (maxim) => [
      maxim.text,
      maxim.explain,
    ]),
    ...createDocuments('game', getCollection('gameRules', language), (game) => [
      game.name,
      game.summary,
      ...game.rules.split('\n'),
      ...game.example,
    ]),
    ...createDocuments('toast', getCollection('toasts', language), (toast) => [toast.text]),
  ];
}
