import { disk, resetDisk } from '../fakes/fakeFileSystem';
import {
  addFavorite,
  DEFAULT_VALUES,
  FILE_NAMES,
  FIXTURE_VALUES,
  getValues,
  loadStoredRecords,
  loadAfterRelaunch,
  NEW_FAVORITE,
  RECORD_TYPES,
  writeFixtureFiles,
} from './helpers';

jest.mock('expo-file-system', () => require('../fakes/fakeFileSystem'));

beforeEach(() => {
  resetDisk();
  writeFixtureFiles();
});

describe.each(RECORD_TYPES)('a damaged %s file', (type) => {
  it.each([
    ['empty', ''],
    ['truncated', JSON.stringify(FIXTURE_VALUES[type]).slice(0, -5)],
    ['null', 'null'],
    ['an object of the wrong shape', '{"version":2}'],
    ['a list of the wrong shape', '[1,"t001"]'],
    ['invalid UTF-8', Buffer.from([0xff, 0xfe, 0xe5])],
  ])('starts only that type at its default when it is %s', async (_description, content) => {
    disk.files.set(FILE_NAMES[type], content);
    const expectedValues = { ...FIXTURE_VALUES, [type]: DEFAULT_VALUES[type] };
    expect(getValues(await loadStoredRecords())).toEqual(expectedValues);
  });
});

describe('an invalid list entry', () => {
  it.each([
    ['favorites', { savedAt: 'yesterday' }],
    ['mistakes', { chosenIndex: 4 }],
    ['quizResults', { score: 11 }],
  ] as const)('is dropped alone from %s', async (type, invalidFields) => {
    const validEntries = FIXTURE_VALUES[type];
    const invalidEntry = { ...validEntries[0], ...invalidFields };
    disk.files.set(FILE_NAMES[type], JSON.stringify([invalidEntry, ...validEntries]));
    expect(getValues(await loadStoredRecords())[type]).toEqual(validEntries);
  });

  it('is kept in the damaged copy', async () => {
    const content = JSON.stringify([...FIXTURE_VALUES.favorites, null]);
    disk.files.set('favorites.json', content);
    await addFavorite(await loadStoredRecords());
    expect(disk.files.get('favorites.damaged.json')).toBe(content);
  });
});

describe('replacing a damaged file', () => {
  const DAMAGED_CONTENT = '[{"toastId":"t0';

  beforeEach(() => {
    disk.files.set('favorites.json', DAMAGED_CONTENT);
  });

  it('does not happen before the record changes', async () => {
    await loadStoredRecords();
    expect(disk.files.get('favorites.json')).toBe(DAMAGED_CONTENT);
  });

  it('saves the new value', async () => {
    await addFavorite(await loadStoredRecords());
    expect((await loadAfterRelaunch()).favorites).toEqual([NEW_FAVORITE]);
  });

  it('keeps the old content in a copy', async () => {
    await addFavorite(await loadStoredRecords());
    expect(disk.files.get('favorites.damaged.json')).toBe(DAMAGED_CONTENT);
  });

  it('does not happen while the copy cannot be written', async () => {
    disk.shouldFail = (_operation, fileName) => fileName.startsWith('favorites.damaged');
    await addFavorite(await loadStoredRecords());
    expect(disk.files.get('favorites.json')).toBe(DAMAGED_CONTENT);
  });
});
