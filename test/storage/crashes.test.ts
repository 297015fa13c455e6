import { type Records, resetRecords } from '@/storage/records';
import type { RecordValues } from '@/types/records';

import { crashAfter, disk, failOperation, resetDisk } from '../fakes/fakeFileSystem';
import {
  addFavorite,
  DEFAULT_VALUES,
  FIXTURE_VALUES,
  loadStoredRecords,
  loadAfterRelaunch,
  NEW_FAVORITE,
  RECORD_TYPES,
  writeFixtureFiles,
} from './helpers';

jest.mock('expo-file-system', () => require('../fakes/fakeFileSystem'));

const LATER_FAVORITE = { toastId: 't002', savedAt: 2 };
const VALUES_AFTER_SAVE = {
  ...FIXTURE_VALUES,
  favorites: [...FIXTURE_VALUES.favorites, NEW_FAVORITE],
};
const VALUES_AFTER_RESET = { ...DEFAULT_VALUES, settings: FIXTURE_VALUES.settings };

/**
 * Runs `action` once per file-system step, crashing at that step, and finally with no crash.
 * Returns the values that each run loads after a relaunch.
 */
async function crashAtEveryStep(
  setUp: () => Promise<Records>,
  action: (records: Records) => Promise<unknown>,
): Promise<RecordValues[]> {
  const outcomes: RecordValues[] = [];
  for (let stepCount = 0; ; stepCount++) {
    resetDisk();
    const records = await setUp();
    const status = crashAfter(stepCount);
    await action(records);
    outcomes.push(await loadAfterRelaunch());
    if (!status.hasCrashed) return outcomes;
  }
}

/** Asserts that crashes occurred, that none lost a record, and that the last run completed. */
function expectOldOrNewValues(
  outcomes: RecordValues[],
  oldValues: RecordValues,
  newValues: RecordValues,
): void {
  expect(outcomes.length).toBeGreaterThan(1);
  for (const outcome of outcomes) {
    for (const type of RECORD_TYPES) {
      expect([oldValues[type], newValues[type]]).toContainEqual(outcome[type]);
    }
  }
  expect(outcomes.at(-1)).toEqual(newValues);
}

function launchWithFixtures(): Promise<Records> {
  writeFixtureFiles();
  return loadStoredRecords();
}

/** Leaves the temporary file as the only copy of the favourites. */
async function failMoveAfterItsDelete(): Promise<Records> {
  const records = await launchWithFixtures();
  failOperation('rename');
  await addFavorite(records);
  expect(disk.files.has('favorites.json')).toBe(false);
  return records;
}

describe('each record holds its old or its new value after a crash at any step of', () => {
  it('the first save', async () => {
    const outcomes = await crashAtEveryStep(loadStoredRecords, addFavorite);
    expectOldOrNewValues(outcomes, DEFAULT_VALUES, {
      ...DEFAULT_VALUES,
      favorites: [NEW_FAVORITE],
    });
  });

  it('a save over an existing file', async () => {
    const outcomes = await crashAtEveryStep(launchWithFixtures, addFavorite);
    expectOldOrNewValues(outcomes, FIXTURE_VALUES, VALUES_AFTER_SAVE);
  });

  it('a save over a file with an invalid entry', async () => {
    const outcomes = await crashAtEveryStep(() => {
      writeFixtureFiles();
      disk.files.set('favorites.json', JSON.stringify([...FIXTURE_VALUES.favorites, null]));
      return loadStoredRecords();
    }, addFavorite);
    expectOldOrNewValues(outcomes, FIXTURE_VALUES, VALUES_AFTER_SAVE);
  });

  it('a reset', async () => {
    const outcomes = await crashAtEveryStep(launchWithFixtures, resetRecords);
    expectOldOrNewValues(outcomes, FIXTURE_VALUES, VALUES_AFTER_RESET);
  });

  it('the retry of a move that failed after its delete', async () => {
    const outcomes = await crashAtEveryStep(failMoveAfterItsDelete, (records) =>
      addFavorite(records, LATER_FAVORITE),
    );
    const favorites = [...VALUES_AFTER_SAVE.favorites, LATER_FAVORITE];
    expectOldOrNewValues(outcomes, VALUES_AFTER_SAVE, { ...FIXTURE_VALUES, favorites });
  });

  it('the launch after a move that failed after its delete', async () => {
    const outcomes = await crashAtEveryStep(failMoveAfterItsDelete, loadStoredRecords);
    expectOldOrNewValues(outcomes, VALUES_AFTER_SAVE, VALUES_AFTER_SAVE);
  });

  it('a reset after a move that failed after its delete', async () => {
    const outcomes = await crashAtEveryStep(failMoveAfterItsDelete, resetRecords);
    expectOldOrNewValues(outcomes, VALUES_AFTER_SAVE, VALUES_AFTER_RESET);
  });
});
