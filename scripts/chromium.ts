import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. Returns `undefined`
 * when there is neither, which makes Playwright use its own download.
 */
export function getChromiumPath(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return candidatePaths.find((candidatePath) => existsSync(candidatePath));
}
