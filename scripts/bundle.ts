/** Reads the output of `expo export` in `dist/`. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type PhonePlatform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

const OUTPUT_DIRECTORY = 'dist';

function readOutputJson<Shape>(fileName: string): Shape {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function getPlatformFiles(platform: PhonePlatform) {
  return readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
}

/** Returns the size of the Hermes bytecode plus all bundled assets and fonts, in 10⁶ bytes. */
export function getBundleMegabytes(platform: PhonePlatform): number {
  const { bundle, assets } = getPlatformFiles(platform);
  const fileNames = [bundle, ...assets.map((asset) => asset.path)];
  const sizes = fileNames.map((fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size);
  return sizes.reduce((total, size) => total + size) / 1e6;
}

/** Returns the path of every module in the bundle, from the project root, with a leading slash. */
export function listBundledModules(platform: PhonePlatform): string[] {
  return readOutputJson<{ sources: string[] }>(`${getPlatformFiles(platform).bundle}.map`).sources;
}
