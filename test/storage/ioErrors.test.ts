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

const OLD_FAVORITES = FIXTURE_VALUES.favorites;
const LATER_FAVORITE = { toastId: 't002', savedAt: 2 };

beforeEach(() => {
  resetDisk();
  writeFixtureFiles();
});

describe('a full disk', () => {
  async function addFavoriteOnFullDisk() {
    const records = await loadStoredRecords();
    failOperation('write');
    await addFavorite(records);
    clearFaults();
    return records;
  }

  it('keeps the change in memory', async () => {
    const records = await addFavoriteOnFullDisk();
    expect(records.favorites.getValue()).toEqual([...OLD_FAVORITES, NEW_FAVORITE]);
  });

  it('keeps the old value on disk', async () => {
    await addFavoriteOnFullDisk();
    expect((await loadAfterRelaunch()).favorites).toEqual(OLD_FAVORITES);
  });

  it('saves both changes at the next change', async () => {
    await addFavorite(await addFavoriteOnFullDisk(), LATER_FAVORITE);
    const { favorites } = await loadAfterRelaunch();
    expect(favorites).toEqual([...OLD_FAVORITES, NEW_FAVORITE, LATER_FAVORITE]);
  });

  it('retries the write when another record type changes', async () => {
    const records = await addFavoriteOnFullDisk();
    records.mistakes.update(() => []);
    await waitForSaves();
    expect((await loadAfterRelaunch()).favorites).toEqual([...OLD_FAVORITES, NEW_FAVORITE]);
  });
});

describe('a failed move', () => {
  it('does not restore a change that was then reverted', async () => {
    const records = await loadStoredRecords();
    const originalFavorites = records.favorites.getValue();
    failOperation('rename');
    await addFavorite(records);
    clearFaults();
    records.favorites.update(() => originalFavorites);
    await waitForSaves();
    expect((await loadAfterRelaunch()).favorites).toEqual(OLD_FAVORITES);
  });
});

describe('a failed read', () => {
  beforeEach(() => failOperation('read'));

  it('starts with the defaults', async () => {
    expect(getValues(await loadStoredRecords())).toEqual(DEFAULT_VALUES);
  });

  it('keeps a change in memory', async () => {
    const records = await loadStoredRecords();
    await addFavorite(records);
    expect(records.favorites.getValue()).toEqual([NEW_FAVORITE]);
  });

  it('changes no file while the read still fails', async () => {
    const originalFiles = new Map(disk.files);
    await addFavorite(await loadStoredRecords());
    expect(disk.files).toEqual(originalFiles);
  });

  it('saves the old records and the new change once the read succeeds', async () => {
    const records = await loadStoredRecords();
    clearFaults();
    await addFavorite(records);
    expect((await loadAfterRelaunch()).favorites).toEqual([...OLD_FAVORITES, NEW_FAVORITE]);
  });

  it('replays each change once, in order', async () => {
    const records = await loadStoredRecords();
    await addFavorite(records);
    clearFaults();
    await addFavorite(records, LATER_FAVORITE);
    expect(records.favorites.getValue()).toEqual([...OLD_FAVORITES, NEW_FAVORITE, LATER_FAVORITE]);
  });

  it('notifies subscribers of the recovered value', async () => {
    const records = await loadStoredRecords();
    const listener = jest.fn();
    records.mistakes.subscribe(listener);
    clearFaults();
    await addFavorite(records);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
