/** Schemas of format version 1. See `docs/records.md`. */
import { z } from 'zod';

import { MAX_HEADCOUNT, MIN_HEADCOUNT } from '@/domain/seating';
import type {
  BriefingChoices,
  Favorite,
  GameRecord,
  Mistake,
  QuizResult,
  Settings,
} from '@/types/records';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

// Toast, question and role ids are not checked: an id that this release lacks must survive a save.
const idSchema = z.string().min(1);
const timestampSchema = z.number().finite();
const countSchema = z.number().int().nonnegative();

export const settingsSchema: Schema<Settings> = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  language: z.enum(['zh', 'en', 'system']).default('system'),
  disclaimerAck: z.boolean(),
});

export const favoriteSchema: Schema<Favorite> = z.object({
  toastId: idSchema,
  savedAt: timestampSchema,
});

export const mistakeSchema: Schema<Mistake> = z.object({
  questionId: idSchema,
  chosenIndex: countSchema.max(3),
  wrongCount: countSchema.min(1),
  lastAt: timestampSchema,
});

export const quizResultSchema: Schema<QuizResult> = z.object({
  id: idSchema,
  score: countSchema.max(10),
  rank: z.enum(['novice', 'seasoned', 'master']),
  at: timestampSchema,
});

export const gameRecordSchema: Schema<GameRecord> = z.object({
  sevenBestOpen: countSchema,
  sevenBestHidden: countSchema,
});

export const briefingSchema: Schema<BriefingChoices> = z.object({
  sceneId: z.enum(['business', 'family', 'friends', 'wedding', 'teacher', 'reunion']),
  roleId: idSchema,
  headcount: countSchema.min(MIN_HEADCOUNT).max(MAX_HEADCOUNT),
  isDrinking: z.boolean(),
});
