import { createFileStorage } from '@/services/storage';
import { createRecords, synchronizeRecords, resetRecords } from '@/storage/records';

import { clearFaults, disk, failOperation, resetDisk } from '../fakes/fakeFileSystem';
import {
  addFavorite,
  DEFAULT_VALUES,
  FIXTURE_VALUES,
  getValues,
  loadStoredRecords,
  loadAfterRelaunch,
  NEW_FAVORITE,
  waitForSaves,
  writeFixtureFiles,
} from './helpers';

jest.mock('expo-file-system', () => require('../fakes/fakeFileSystem'));

const RESET_VALUES = { ...DEFAULT_VALUES, settings: FIXTURE_VALUES.settings };
/** Numbers of microtasks to wait, which together cover every stage of a load or a save. */
const MICROTASK_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

async function waitForMicrotasks(count: number): Promise<void> {
  for (let index = 0; index < count; index++) await Promise.resolve();
}

beforeEach(() => {
  resetDisk();
  writeFixtureFiles();
});

describe('a reset', () => {
  it('clears everything but the settings in memory synchronously', async () => {
    const records = await loadStoredRecords();
    void resetRecords(records);
    expect(getValues(records)).toEqual(RESET_VALUES);
  });

  it('resolves to true', async () => {
    expect(await resetRecords(await loadStoredRecords())).toBe(true);
  });

  it('leaves only the settings file, with no damaged copy or temporary file', async () => {
    const records = await loadStoredRecords();
    disk.files.set('favorites.damaged.json', '[{');
    disk.files.set('mistakes.json.tmp', '[]');
    await resetRecords(records);
    expect([...disk.files.keys()]).toEqual(['settings.json']);
  });

  it('does not copy a cleared damaged file aside at the next save', async () => {
    disk.files.set('favorites.json', '[{');
    const records = await loadStoredRecords();
    await resetRecords(records);
    await addFavorite(records);
    expect(disk.files.has('favorites.damaged.json')).toBe(false);
  });

  it('clears a file that could not be read', async () => {
    failOperation('read');
    await resetRecords(await loadStoredRecords());
    expect(await loadAfterRelaunch()).toEqual(RESET_VALUES);
  });

  it('is not undone by the retry of a failed save', async () => {
    const records = await loadStoredRecords();
    failOperation('rename');
    await addFavorite(records);
    clearFaults();
    await resetRecords(records);
    expect(await loadAfterRelaunch()).toEqual(RESET_VALUES);
  });
});

describe.each(MICROTASK_COUNTS)('a reset %i microtasks after', (microtaskCount) => {
  it('a change is not undone by its save', async () => {
    const records = await loadStoredRecords();
    void addFavorite(records);
    await waitForMicrotasks(microtaskCount);
    await resetRecords(records);
    expect(await loadAfterRelaunch()).toEqual(RESET_VALUES);
  });

  it('a load is not undone by its read', async () => {
    const records = createRecords(createFileStorage());
    void synchronizeRecords(records);
    await waitForMicrotasks(microtaskCount);
    await resetRecords(records);
    expect(records.favorites.getValue()).toEqual([]);
  });

  it('a change to a damaged file keeps the change that follows the reset', async () => {
    disk.files.set('favorites.json', '[{');
    const records = await loadStoredRecords();
    void addFavorite(records, { toastId: 't002', savedAt: 2 });
    await waitForMicrotasks(microtaskCount);
    void resetRecords(records);
    await addFavorite(records);
    expect((await loadAfterRelaunch()).favorites).toEqual([NEW_FAVORITE]);
  });
});

describe('a reset that cannot delete a file', () => {
  beforeEach(() => failOperation('delete'));

  it('resolves to false', async () => {
    expect(await resetRecords(await loadStoredRecords())).toBe(false);
  });

  it('still clears the memory', async () => {
    const records = await loadStoredRecords();
    await resetRecords(records);
    expect(getValues(records)).toEqual(RESET_VALUES);
  });

  it('is retried at the next change to any record', async () => {
    const records = await loadStoredRecords();
    await resetRecords(records);
    clearFaults();
    records.settings.update((settings) => ({ ...settings }));
    await waitForSaves();
    expect(await loadAfterRelaunch()).toEqual(RESET_VALUES);
  });
});
