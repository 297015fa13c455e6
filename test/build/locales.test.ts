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

/** Returns a pattern for each dotted string in the source. A `${…}` stands for one key segment. */
function getKeyPatterns(): RegExp[] {
  const source = listSourceFiles()
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
  const literals = source
    .replace(/\$\{[^{}`']*\}/g, '*')
    .match(/(?<=['`])[\w*]+(\.[\w*]+)+(?=['`])/g);
  return literals.map(
    (literal) => new RegExp(`^${literal.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(zh)).toEqual(getPlaceholders(en));
});

it('has no key that the source does not use', () => {
  const patterns = getKeyPatterns();
  const keys = flattenMessages(en).map(([key]) => key);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
