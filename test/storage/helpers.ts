import { createFileStorage } from '@/services/storage';
import { createRecords, synchronizeRecords, type Records } from '@/storage/records';
import type { Favorite, RecordValues } from '@/types/records';

import { clearFaults, disk } from '../fakes/fakeFileSystem';

export const FILE_NAMES: Record<keyof RecordValues, string> = {
  settings: 'settings.json',
  favorites: 'favorites.json',
  mistakes: 'mistakes.json',
  quizResults: 'quiz-results.json',
  gameRecord: 'game-record.json',
  briefing: 'briefing.json',
};

export const RECORD_TYPES = Object.keys(FILE_NAMES) as (keyof RecordValues)[];

export const DEFAULT_VALUES: RecordValues = {
  settings: { theme: 'system', language: 'system', disclaimerAck: false },
  favorites: [],
  mistakes: [],
  quizResults: [],
  gameRecord: { sevenBestOpen: 0, sevenBestHidden: 0 },
  briefing: { sceneId: 'business', roleId: 'junior', headcount: 8, isDrinking: false },
};

export const FIXTURE_VALUES: RecordValues = {
  settings: require('../fixtures/records-v1/settings.json'),
  favorites: require('../fixtures/records-v1/favorites.json'),
  mistakes: require('../fixtures/records-v1/mistakes.json'),
  quizResults: require('../fixtures/records-v1/quiz-results.json'),
  gameRecord: require('../fixtures/records-v1/game-record.json'),
  briefing: require('../fixtures/records-v1/briefing.json'),
};

export const NEW_FAVORITE: Favorite = { toastId: 't001', savedAt: 1 };

export function writeFixtureFiles(): void {
  for (const type of RECORD_TYPES) {
    disk.files.set(FILE_NAMES[type], JSON.stringify(FIXTURE_VALUES[type]));
  }
}

/** Loads the records through the real storage service, with the injected faults in force. */
export async function loadStoredRecords(): Promise<Records> {
  const records = createRecords(createFileStorage());
  await synchronizeRecords(records);
  return records;
}

export function getValues(records: Records): RecordValues {
  const entries = RECORD_TYPES.map((type) => [type, records[type].getValue()]);
  return Object.fromEntries(entries);
}

/** Clears the injected faults and returns the values that a new process loads. */
export async function loadAfterRelaunch(): Promise<RecordValues> {
  clearFaults();
  return getValues(await loadStoredRecords());
}

/** Waits for the scheduled saves. They use only microtasks, and this triggers no retry. */
export function waitForSaves(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export async function addFavorite(records: Records, favorite = NEW_FAVORITE): Promise<void> {
  records.favorites.update((favorites) => [...favorites, favorite]);
  await waitForSaves();
}
