import { getCollection } from '@/content/collections';
import en from '@/i18n/locales/en.json';
import zh from '@/i18n/locales/zh.json';
import { GLYPHS, SITUATION_GLYPHS } from '@/styles/glyphs';
import type { Language } from '@/types/content';

import { getSpokenLines } from '../pinyin/spokenLines';

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);

function listMessages(messages: object): string[] {
  return Object.values(messages).flatMap((value) =>
    typeof value === 'string' ? value : listMessages(value),
  );
}

/** The content fields that a screen sets in a serif variant of `AppText`. */
function listSerifContent(language: Language): string[] {
  return [
    ...getCollection('maxims', language).map(({ text }) => text),
    ...getCollection('seatRoles', language).map(({ badge, role }) => badge + role),
    ...getCollection('regions', language).map(({ city }) => city),
    ...getCollection('acts', language).map(({ title }) => title),
    ...getCollection('fishRules', language).map(({ saying }) => saying),
    ...getCollection('toasts', language).map(({ text }) => text),
    ...getCollection('sceneGuides', language).map(({ name }) => name),
    ...getCollection('gameRules', language).map(({ name }) => name),
    ...getCollection('questions', language).map(({ stem }) => stem),
    ...getCollection('situations', language).map(({ title }) => title),
    ...getCollection('safety', language).map(({ title }) => title),
    ...getCollection('briefings', language).flatMap(({ roles }) =>
      roles.map((role) => role.teaLine),
    ),
    ...getCollection('declines', language).map(({ reason }) => reason),
    ...getCollection('waiterCards', language).map(({ title }) => title),
  ];
}

/** Returns all text that may be set in the serif font. Any interface message may be. */
export function getSerifText(): string {
  return [
    PRINTABLE_ASCII,
    '‘’“”…–',
    ...listMessages([zh, en]),
    ...listSerifContent('zh'),
    ...listSerifContent('en'),
    ...getSpokenLines(),
  ]
    .join('')
    .replaceAll('\n', '');
}

/** Returns all text that is set in the brush font. */
export function getBrushText(): string {
  const collectionNames = [
    'regions',
    'fishRules',
    'sceneGuides',
    'gameRules',
    'declines',
    'waiterCards',
  ] as const;
  const entries = collectionNames.flatMap((name) => getCollection(name, 'zh'));
  return [...listMessages([GLYPHS, SITUATION_GLYPHS]), ...entries.map(({ glyph }) => glyph)].join(
    '',
  );
}
