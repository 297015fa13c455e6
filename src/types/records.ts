/** Shapes of the stored user records. See `docs/records.md`. */
import type { Language, SceneId } from './content';

export interface Favorite {
  toastId: string;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

export interface Mistake {
  questionId: string;
  /** Index into the stored options, not the shuffled ones. */
  chosenIndex: number;
  wrongCount: number;
  lastAt: number;
}

export type Rank = 'novice' | 'seasoned' | 'master';

export interface QuizResult {
  id: string;
  score: number;
  rank: Rank;
  at: number;
}

export interface GameRecord {
  sevenBestOpen: number;
  sevenBestHidden: number;
}

export interface Settings {
  theme: 'light' | 'dark' | 'system';
  language: Language | 'system';
  disclaimerAck: boolean;
}

export interface BriefingChoices {
  sceneId: SceneId;
  /** A role that the occasion lacks resolves to the occasion's first role. */
  roleId: string;
  headcount: number;
  isDrinking: boolean;
}

export interface RecordValues {
  settings: Settings;
  favorites: Favorite[];
  mistakes: Mistake[];
  quizResults: QuizResult[];
  gameRecord: GameRecord;
  briefing: BriefingChoices;
}
