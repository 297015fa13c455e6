import * as fc from 'fast-check';

import { getCollection } from '@/content/collections';
import { createBackup, parseBackup } from '@/domain/backup';
import { addFavorites, listFavorites, planImport } from '@/domain/favorites';

import { assertProperty } from '../helpers/property';

const SAMPLE = 'JLBAK1:eyJ2IjoxLCJmYXZvcml0ZXMiOlsidDAxMiIsInQwNDciXX0=';
const UNPADDED = SAMPLE.slice(0, -1);
const allToastIds = getCollection('toasts', 'zh').map(({ id }) => id);
const knownToastIds = new Set(allToastIds);

const encodePayload = (payload: unknown) => `JLBAK1:${btoa(JSON.stringify(payload))}`;
const toFullWidth = (text: string) =>
  text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

it("encodes the specification's sample", () => {
  expect(createBackup(['t012', 't047'])).toBe(SAMPLE);
});

it.each([
  ['nothing changed', SAMPLE],
  ['space around it', ` \t${SAMPLE}\r\n`],
  ['line breaks inside it', SAMPLE.replace(/.{5}/g, '$&\r\n')],
  ['a byte-order mark', `\ufeff${SAMPLE}`],
  ['zero-width characters', SAMPLE.replace(/.{9}/g, '$&\u200b\u200e\u2060\u00ad')],
  ['full-width forms', toFullWidth(SAMPLE)],
  ['lost padding', UNPADDED],
  ['a full stop', `${SAMPLE}.`],
  ['a Chinese full stop and lost padding', `${UNPADDED}。`],
  ['a signature', `${SAMPLE}\n\n发自我的 iPhone`],
  ['a signature and lost padding', `${UNPADDED}\n\nSent from my iPhone`],
])('reads a backup with %s', (_change, text) => {
  expect(parseBackup(text)).toEqual({ toastIds: ['t012', 't047'] });
});

it.each([
  ['white space', ' \n\u200b', 'empty'],
  ['other text', 'hello', 'noBackup'],
  ['text before the prefix', `My backup: ${SAMPLE}`, 'textBefore'],
  ['the prefix alone', 'JLBAK1:', 'damaged'],
  ['a cut backup', SAMPLE.slice(0, -6), 'damaged'],
  ['a payload of another shape', encodePayload({ v: 1, favorites: 't012' }), 'damaged'],
  ['a newer prefix', SAMPLE.replace('JLBAK1', 'JLBAK2'), 'newer'],
  ['a newer payload', encodePayload({ v: 2, favorites: { saved: [] } }), 'newer'],
  ['over 64 KB', SAMPLE + '字'.repeat(22_000), 'tooLarge'],
])('refuses %s', (_input, text, error) => {
  expect(parseBackup(text)).toEqual({ error });
});

it('restores any set of favourites, in order, from its export', () => {
  assertProperty(
    fc.property(fc.shuffledSubarray(allToastIds), (toastIds) => {
      const plan = planImport([], parseBackup(createBackup(toastIds)).toastIds, knownToastIds);
      const restored = listFavorites(addFavorites([], plan.addedToastIds, 1), knownToastIds);
      expect(restored.map(({ toastId }) => toastId)).toEqual(toastIds);
    }),
  );
});

it('reads any backup that is followed by any signature', () => {
  assertProperty(
    fc.property(fc.subarray(allToastIds), fc.string(), (toastIds, signature) => {
      const text = `${createBackup(toastIds).replaceAll('=', '')}\n${signature}`;
      expect(parseBackup(text)).toEqual({ toastIds });
    }),
  );
});

it('never throws', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.base64String(),
    fc.json().map(encodeURI).map(btoa),
  );
  assertProperty(
    fc.property(fc.nat(SAMPLE.length), anyText, (length, text) => {
      expect(() => parseBackup(SAMPLE.slice(0, length) + text)).not.toThrow();
    }),
  );
});
