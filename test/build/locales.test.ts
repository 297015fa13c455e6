import { readFileSync } from 'node:fs';

import en from '@/i18n/locales/en.json';
import zh from '@/i18n/locales/zh.json';

import { listSourceFiles } from './listSourceFiles';

/** Returns `[key, message]` pairs, with dotted keys and without the singular forms. */
function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages)
    .filter(([name]) => !name.endsWith('_one'))
    .flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name.replace(/_other$/, ''), value]]
        : flattenMessages(value, `${prefix}${name}.`),
    );
}

function getPlaceholders(messages: object) {
  const entries = flattenMessages(messages).map(([key, message]) => [
    key,
    new Set(message.match(/{{\w+}}/g)),
  ]);
  return Object.fromEntries(entries);
}

const source = listSourceFiles()
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');

/** The dotted strings in the source, as segments. `*` stands for a `${…}`. */
const keyTemplates = source
  .replace(/\$\{[^{}`']*\}/g, '*')
  .match(/(?<=['`])[\w*]+(\.[\w*]+)+(?=['`])/g)
  .map((template) => template.split('.'));

/** A `*` matches a segment that the source holds as a string. */
function isUsed(key: string): boolean {
  const segments = key.split('.');
  const matchesSegment = (pattern: string, index: number) => {
    const value = new RegExp(`^${pattern.replace('*', '(\\w+)')}$`).exec(segments[index]);
    return value !== null && (!value[1] || new RegExp(`'${value[1]}'`).test(source));
  };
  return keyTemplates.some(
    (template) => template.length === segments.length && template.every(matchesSegment),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(zh)).toEqual(getPlaceholders(en));
});

it('has no key that the source does not use', () => {
  const keys = flattenMessages(en).map(([key]) => key);
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
