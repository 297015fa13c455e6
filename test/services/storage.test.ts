import { createFileStorage } from '@/services/storage';

import { disk, failOperation, resetDisk } from '../fakes/fakeFileSystem';

jest.mock('expo-file-system', () => require('../fakes/fakeFileSystem'));

const storage = createFileStorage();

beforeEach(resetDisk);

describe('get', () => {
  it('resolves to null for a missing key', async () => {
    expect(await storage.get('key')).toBeNull();
  });

  it('decodes UTF-8', async () => {
    await storage.set('key', '["入席"]');
    expect(await storage.get('key')).toBe('["入席"]');
  });

  it('rejects on an I/O error', async () => {
    disk.files.set('key.json', '[1]');
    failOperation('read');
    await expect(storage.get('key')).rejects.toThrow('read failed');
  });

  it('prefers a complete temporary file', async () => {
    disk.files.set('key.json', '[1]').set('key.json.tmp', '[2]');
    expect(await storage.get('key')).toBe('[2]');
  });

  it('ignores a partial temporary file', async () => {
    disk.files.set('key.json', '[1]').set('key.json.tmp', '[2');
    expect(await storage.get('key')).toBe('[1]');
  });

  it('rejects when the only copy is a temporary file that cannot be moved', async () => {
    disk.files.set('key.json.tmp', '[1]');
    failOperation('rename');
    await expect(storage.get('key')).rejects.toThrow('rename failed');
  });
});

describe('set', () => {
  it('leaves only the last value after concurrent calls', async () => {
    await Promise.all(['[1]', '[2]', '[3]'].map((json) => storage.set('key', json)));
    expect([...disk.files]).toEqual([['key.json', '[3]']]);
  });

  it('does not overwrite a complete temporary file that cannot be moved', async () => {
    disk.files.set('key.json.tmp', '[1]');
    failOperation('rename');
    await expect(storage.set('key', '[2]')).rejects.toThrow('rename failed');
    expect(disk.files.get('key.json.tmp')).toBe('[1]');
  });
});

describe('remove', () => {
  it('resolves for a missing key', async () => {
    await expect(storage.remove('key')).resolves.toBeUndefined();
  });

  it('keeps the record file while the temporary file cannot be deleted', async () => {
    disk.files.set('key.json', '[1]').set('key.json.tmp', '[2]');
    disk.shouldFail = (_operation, fileName) => fileName === 'key.json.tmp';
    await expect(storage.remove('key')).rejects.toThrow('delete failed');
    expect(disk.files.has('key.json')).toBe(true);
  });
});
