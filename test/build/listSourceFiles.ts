import { readdirSync } from 'node:fs';
import path from 'node:path';

export function listSourceFiles(): string[] {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.d)\.tsx?$/.test(fileName))
    .map((fileName) => path.join('src', fileName));
}
