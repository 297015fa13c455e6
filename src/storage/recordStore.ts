import type { StorageService } from '@/services/storage';

import type { RecordFormat } from './recordFormat';

type Change<T> = (value: T) => T;

/** One record type, held in memory and persisted in the background. No method uses `this`. */
export interface RecordStore<T> {
  getValue(): T;
  /** Calls `listener` whenever the value changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /**
   * Applies `change` synchronously and schedules a save. `change` must be pure: if the file has
   * not been read yet, it runs again on the file's value.
   */
  update(change: Change<T>): void;
  /** Runs any outstanding removal, read and write. Never rejects. */
  synchronize(): Promise<void>;
  /** Restores the default synchronously. Resolves to `false` if a file could not be removed. */
  reset(): Promise<boolean>;
}

/** `onUpdate` runs after each `update`, and is responsible for calling `synchronize`. */
export function createRecordStore<T>(
  storage: StorageService,
  format: RecordFormat<T>,
  onUpdate: () => void,
): RecordStore<T> {
  const damagedCopyKey = `${format.key}.damaged`;
  const listeners = new Set<() => void>();

  let value = format.defaultValue;
  /** The value that a relaunch would load, or `undefined` when that is unknown. */
  let savedValue: T | undefined;
  let isReadPending = true;
  let isRemovalPending = false;
  let changesToReplay: Change<T>[] = [];
  /** Invalid file content, which is copied aside before the file is replaced. */
  let damagedContent: string | null = null;
  let lastSynchronization = Promise.resolve();

  function setValue(nextValue: T): void {
    if (nextValue === value) return;
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  async function removeFiles(): Promise<void> {
    await storage.remove(format.key);
    await storage.remove(damagedCopyKey);
    savedValue = format.defaultValue;
    isRemovalPending = false;
  }

  async function readFile(): Promise<void> {
    const json = await storage.get(format.key);
    // A reset during the read makes the file's content obsolete.
    if (!isReadPending) return;

    const stored = json === null ? null : format.parse(json);
    const storedValue = stored?.value ?? format.defaultValue;
    const mergedValue = changesToReplay.reduce((result, change) => change(result), storedValue);
    damagedContent = stored?.isDamaged ? json : null;
    savedValue = storedValue;
    isReadPending = false;
    changesToReplay = [];
    setValue(mergedValue);
  }

  async function writeFile(): Promise<void> {
    if (damagedContent !== null) {
      await storage.set(damagedCopyKey, damagedContent);
      damagedContent = null;
    }
    const snapshot = value;
    savedValue = undefined;
    await storage.set(format.key, JSON.stringify(snapshot));
    savedValue = snapshot;
  }

  /** A failed step stays pending for the next call, and the steps after it do not run. */
  async function runPendingSteps(): Promise<void> {
    try {
      if (isReadPending) await readFile();
      if (isRemovalPending) await removeFiles();
      if (value !== savedValue) await writeFile();
    } catch {
      // The app shows no storage error: the state stays in memory.
    }
  }

  function synchronize(): Promise<void> {
    lastSynchronization = lastSynchronization.then(runPendingSteps);
    return lastSynchronization;
  }

  return {
    getValue: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    update(change) {
      const nextValue = change(value);
      if (isReadPending) changesToReplay.push(change);
      setValue(nextValue);
      onUpdate();
    },
    synchronize,
    async reset() {
      isReadPending = false;
      isRemovalPending = true;
      changesToReplay = [];
      damagedContent = null;
      setValue(format.defaultValue);
      await synchronize();
      return !isRemovalPending;
    },
  };
}
