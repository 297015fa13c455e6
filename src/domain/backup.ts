/** The backup string of the favourites. See `docs/backup.md`. */
import { z } from 'zod';

const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 64 * 1024;

const versionSchema = z.object({ v: z.number() });
const payloadSchema = z.object({ v: z.literal(BACKUP_VERSION), favorites: z.array(z.string()) });

export type BackupError = 'empty' | 'noBackup' | 'textBefore' | 'damaged' | 'newer' | 'tooLarge';
type ParsedBackup = { toastIds: string[] } | { error: BackupError };

export function createBackup(toastIds: readonly string[]): string {
  const payload = JSON.stringify({ v: BACKUP_VERSION, favorites: toastIds });
  return `JLBAK${BACKUP_VERSION}:${btoa(payload)}`;
}

/** Undoes what chat and notes apps do: full-width forms, white space and invisible characters. */
function cleanPastedText(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

/** Decodes the base64 characters at the start of `text`, with or without their padding. */
function decodeLeadingBase64(text: string): string {
  const base64 = text.replace(/[^A-Za-z0-9+/][\s\S]*/, '');
  // A single character in the last group of four encodes no whole byte.
  const decodable = base64.length % 4 === 1 ? base64.slice(0, -1) : base64;
  return atob(decodable.padEnd(Math.ceil(decodable.length / 4) * 4, '='));
}

/** Parses the JSON object at the start of `text`. The letters of a signature decode after it. */
function parseLeadingObject(text: string): unknown {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\]|\\.)*"?|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (depth === 0) return JSON.parse(text.slice(0, index + 1));
  }
  throw new SyntaxError(`No JSON object closes within the ${text.length} decoded characters.`);
}

function parsePayload(encodedPayload: string): ParsedBackup {
  try {
    const payload = parseLeadingObject(decodeLeadingBase64(encodedPayload));
    if (versionSchema.parse(payload).v > BACKUP_VERSION) return { error: 'newer' };
    return { toastIds: payloadSchema.parse(payload).favorites };
  } catch {
    return { error: 'damaged' };
  }
}

/** Never throws. */
export function parseBackup(pastedText: string): ParsedBackup {
  if (new TextEncoder().encode(pastedText).length > MAX_BACKUP_BYTES) return { error: 'tooLarge' };

  const text = cleanPastedText(pastedText);
  if (text === '') return { error: 'empty' };

  const prefix = /JLBAK([1-9]\d*):/.exec(text);
  if (!prefix) return { error: 'noBackup' };
  if (prefix.index > 0) return { error: 'textBefore' };
  if (Number(prefix[1]) > BACKUP_VERSION) return { error: 'newer' };
  return parsePayload(text.slice(prefix[0].length));
}
