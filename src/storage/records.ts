import type { StorageService } from '@/services/storage';
import type { RecordValues } from '@/types/records';

import { createListFormat, createObjectFormat, type RecordFormat } from './recordFormat';
import { createRecordStore, type RecordStore } from './recordStore';
import {
  briefingSchema,
  favoriteSchema,
  gameRecordSchema,
  mistakeSchema,
  quizResultSchema,
  settingsSchema,
} from './schemas';

export type Records = { [K in keyof RecordValues]: RecordStore<RecordValues[K]> };

const FORMATS: { [K in keyof RecordValues]: RecordFormat<RecordValues[K]> } = {
  settings: createObjectFormat('settings', settingsSchema, {
    theme: 'system',
    language: 'system',
    disclaimerAck: false,
  }),
  favorites: createListFormat('favorites', favoriteSchema),
  mistakes: createListFormat('mistakes', mistakeSchema),
  quizResults: createListFormat('quiz-results', quizResultSchema),
  gameRecord: createObjectFormat('game-record', gameRecordSchema, {
    sevenBestOpen: 0,
    sevenBestHidden: 0,
  }),
  briefing: createObjectFormat('briefing', briefingSchema, {
    sceneId: 'business',
    roleId: 'junior',
    headcount: 8,
    isDrinking: false,
  }),
};

/**
 * Runs every store's outstanding reads, writes and removals. Never rejects: a record whose file is
 * unreadable or invalid keeps its default value.
 */
export async function synchronizeRecords(records: Records): Promise<void> {
  await Promise.all(Object.values(records).map((store) => store.synchronize()));
}

/** Creates the stores with their default values. Call `synchronizeRecords` to read the files. */
export function createRecords(storage: StorageService): Records {
  // A change to any record also retries the failed reads, writes and removals of the others.
  const handleUpdate = () => void synchronizeRecords(records);
  const records: Records = {
    settings: createRecordStore(storage, FORMATS.settings, handleUpdate),
    favorites: createRecordStore(storage, FORMATS.favorites, handleUpdate),
    mistakes: createRecordStore(storage, FORMATS.mistakes, handleUpdate),
    quizResults: createRecordStore(storage, FORMATS.quizResults, handleUpdate),
    gameRecord: createRecordStore(storage, FORMATS.gameRecord, handleUpdate),
    briefing: createRecordStore(storage, FORMATS.briefing, handleUpdate),
  };
  return records;
}

/**
 * Clears every record but the settings, synchronously in memory. Resolves to `false` if a file
 * could not be removed; the removal is then retried at the next change.
 */
export async function resetRecords({ settings, ...userRecords }: Records): Promise<boolean> {
  const results = await Promise.all(Object.values(userRecords).map((store) => store.reset()));
  return results.every(Boolean);
}
