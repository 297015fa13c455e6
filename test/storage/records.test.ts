import { createFileStorage } from '@/services/storage';
import { createRecords, synchronizeRecords } from '@/storage/records';

import { disk, resetDisk } from '../fakes/fakeFileSystem';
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

beforeEach(resetDisk);

describe('loading', () => {
  it('starts with the defaults on a fresh install', async () => {
    expect(getValues(await loadStoredRecords())).toEqual(DEFAULT_VALUES);
  });

  it('writes no file before the first change', async () => {
    await loadStoredRecords();
    expect(disk.files.size).toBe(0);
  });

  it('opens every file of format version 1', async () => {
    writeFixtureFiles();
    expect(getValues(await loadStoredRecords())).toEqual(FIXTURE_VALUES);
  });

  it('follows the system language when the settings name none', async () => {
    disk.files.set('settings.json', '{"theme":"dark","disclaimerAck":true}');
    const { settings } = getValues(await loadStoredRecords());
    expect(settings).toEqual({ theme: 'dark', language: 'system', disclaimerAck: true });
  });

  it('applies a change made during the load on top of the file', async () => {
    writeFixtureFiles();
    const records = createRecords(createFileStorage());
    void synchronizeRecords(records);
    await addFavorite(records);
    expect(records.favorites.getValue()).toEqual([...FIXTURE_VALUES.favorites, NEW_FAVORITE]);
  });
});

describe('updating', () => {
  it('changes the value synchronously', async () => {
    const { getValue, update } = (await loadStoredRecords()).favorites;
    update(() => [NEW_FAVORITE]);
    expect(getValue()).toEqual([NEW_FAVORITE]);
  });

  it('notifies a subscriber once per change', async () => {
    const records = await loadStoredRecords();
    const listener = jest.fn();
    records.favorites.subscribe(listener);
    await addFavorite(records);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify when the change returns the same value', async () => {
    const records = await loadStoredRecords();
    const listener = jest.fn();
    records.favorites.subscribe(listener);
    records.favorites.update((favorites) => favorites);
    expect(listener).not.toHaveBeenCalled();
  });

  it('does not notify after unsubscribing', async () => {
    const records = await loadStoredRecords();
    const listener = jest.fn();
    const unsubscribe = records.favorites.subscribe(listener);
    unsubscribe();
    await addFavorite(records);
    expect(listener).not.toHaveBeenCalled();
  });

  it('writes the plain JSON value to the file of that record type alone', async () => {
    await addFavorite(await loadStoredRecords());
    expect([...disk.files]).toEqual([['favorites.json', '[{"toastId":"t001","savedAt":1}]']]);
  });

  it('keeps a stored id that the content lacks', async () => {
    const unknownFavorite = { toastId: 't999', savedAt: 1 };
    disk.files.set('favorites.json', JSON.stringify([unknownFavorite]));
    await addFavorite(await loadStoredRecords());
    expect((await loadAfterRelaunch()).favorites).toEqual([unknownFavorite, NEW_FAVORITE]);
  });

  it('writes once for the changes of one tick', async () => {
    const storage = createFileStorage();
    const setSpy = jest.spyOn(storage, 'set');
    const records = createRecords(storage);
    await synchronizeRecords(records);
    await Promise.all([
      addFavorite(records),
      addFavorite(records, { toastId: 't002', savedAt: 2 }),
    ]);
    expect(setSpy).toHaveBeenCalledTimes(1);
  });

  it('ends 1,000 rapid changes with the last one on disk', async () => {
    const records = await loadStoredRecords();
    for (let streak = 1; streak <= 1000; streak++) {
      records.gameRecord.update((record) => ({ ...record, sevenBestOpen: streak }));
      // Yielding lets some changes arrive while a save is in progress.
      await Promise.resolve();
    }
    await waitForSaves();
    expect((await loadAfterRelaunch()).gameRecord.sevenBestOpen).toBe(1000);
  });
});
