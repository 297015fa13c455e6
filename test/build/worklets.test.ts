/** Jest and the browser run a plain function from a worklet, where a phone would crash. */
import { readFileSync } from 'node:fs';

import { transformFileSync } from '@babel/core';

import * as fish from '@/domain/fish';

import { listSourceFiles } from './listSourceFiles';

/** Library functions that can run on the UI thread. */
const LIBRARY_WORKLETS = ['withTiming', 'scheduleOnRN'];

/** Returns the UI-thread source of each worklet that the Babel plugin emits for `filePath`. */
function getWorkletSources(filePath: string): string[] {
  const { code } = transformFileSync(filePath, { caller: { name: 'metro', platform: 'ios' } });
  return [...code.matchAll(/_init_data\s*=\s*\{\s*code:\s*(".*?(?<!\\)")/g)].map(([, literal]) =>
    JSON.parse(literal),
  );
}

const animatedFiles = listSourceFiles().filter((filePath) =>
  /react-native-reanimated|'worklet'/.test(readFileSync(filePath, 'utf8')),
);
const workletSources = animatedFiles.flatMap(getWorkletSources);

it('finds the worklets', () => {
  expect(workletSources.length).toBeGreaterThanOrEqual(10);
});

it('calls only worklets from a worklet', () => {
  const ownWorklets = Object.entries(fish)
    .filter(([, value]) => value.__workletHash)
    .map(([name]) => name);
  const calledNames = workletSources.flatMap(
    (source) => source.match(/(?<![.\w]|function )(?!if|function|return)[a-z]\w*(?=\()/gi) ?? [],
  );
  const allowedNames = [...ownWorklets, ...LIBRARY_WORKLETS];
  expect(calledNames.filter((name) => !allowedNames.includes(name))).toEqual([]);
});
