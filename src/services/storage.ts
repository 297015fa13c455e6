import { File, Paths } from 'expo-file-system';

/** Stores one JSON document per key. Every method rejects on an I/O error. */
export interface StorageService {
  /** Resolves to `null` when nothing is stored under `key`. */
  get(key: string): Promise<string | null>;
  set(key: string, json: string): Promise<void>;
  remove(key: string): Promise<void>;
}

// A move changes a `File` object's URI, so every operation constructs its own objects.
function getRecordFile(key: string): File {
  return new File(Paths.document, `${key}.json`);
}

function getTemporaryFile(key: string): File {
  return new File(Paths.document, `${key}.json.tmp`);
}

/** On iOS `File.text` throws on invalid UTF-8, which would report corruption as an I/O error. */
function readText(file: File): string {
  return new TextDecoder().decode(file.bytesSync());
}

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Not atomic: the native move deletes the record file, then renames the temporary file. */
function commitTemporaryFile(key: string): void {
  getTemporaryFile(key).moveSync(getRecordFile(key), { overwrite: true });
}

/** Commits a complete temporary file, which may be the only copy after an interrupted save. */
function recoverInterruptedSave(key: string): void {
  const temporaryFile = getTemporaryFile(key);
  if (temporaryFile.exists && isValidJson(readText(temporaryFile))) commitTemporaryFile(key);
}

/**
 * Stores each key as `<key>.json` in the document directory. The files are a few kilobytes at
 * most, so the methods use the synchronous file API, and no two operations can interleave.
 */
export function createFileStorage(): StorageService {
  return {
    async get(key) {
      recoverInterruptedSave(key);
      const recordFile = getRecordFile(key);
      return recordFile.exists ? readText(recordFile) : null;
    },
    async set(key, json) {
      recoverInterruptedSave(key);
      getTemporaryFile(key).write(json);
      commitTemporaryFile(key);
    },
    async remove(key) {
      // The temporary file is deleted first, or recovery could restore the removed record.
      deleteIfExists(getTemporaryFile(key));
      deleteIfExists(getRecordFile(key));
    },
  };
}
