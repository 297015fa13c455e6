/** Shapes of the JSON files in `src/content/<language>/`. See `docs/content.md`. */

export type Language = 'zh' | 'en';

/** An item that the handbook search indexes and that other screens link to. */
interface Entry {
  /** Permanent, and equal in both languages. */
  id: string;
  /** Synonyms that users type. Shown only when a search matches them. */
  keywords: string[];
}

/** An entry that is listed beside a brush character. */
interface IllustratedEntry extends Entry {
  /** One Chinese character, equal in both languages. */
  glyph: string;
}

export interface Maxim extends Entry {
  order: number;
  text: string;
  explain: string;
}

export type SeatRoleId =
  | 'chief-host'
  | 'deputy-guest'
  | 'fourth-host'
  | 'third-guest'
  | 'deputy-host'
  | 'fourth-guest'
  | 'third-host'
  | 'chief-guest';

export interface SeatRole extends Entry {
  id: SeatRoleId;
  /** Index at the eight-seat table. */
  seatIndex: number;
  side: 'host' | 'guest';
  /** The Chinese name on the seat's badge, equal in both languages. */
  badge: string;
  role: string;
  position: string;
  duties: string[];
  taboos: string[];
}

export interface RegionNote extends IllustratedEntry {
  city: string;
  note: string;
  customs: string[];
  dishes: { name: string; description: string }[];
  tip: string;
}

export interface Advice {
  kind: 'do' | 'avoid';
  text: string;
}

export interface Act extends Entry {
  order: number;
  title: string;
  summary: string;
  items: Advice[];
}

export interface FishRule extends IllustratedEntry {
  /** `custom`: a rule for serving or eating. `part`: a part of the fish with its spoken saying. */
  kind: 'custom' | 'part';
  part: string;
  saying: string;
  rule: string;
}

export type CategoryId =
  'opening' | 'superior' | 'elder' | 'wedding' | 'business' | 'friends' | 'family' | 'farewell';

export interface Toast extends Entry {
  category: CategoryId;
  text: string;
}

export type SceneId = 'business' | 'family' | 'friends' | 'wedding' | 'teacher' | 'reunion';

export interface SceneGuide extends IllustratedEntry {
  id: SceneId;
  name: string;
  summary: string;
  seating: string;
  drinking: string[];
  /** Cells of this occasion's row in the comparison table. */
  comparison: { topSeat: string; drinking: string };
}

export interface GameRule extends IllustratedEntry {
  name: string;
  summary: string;
  players: string;
  /** One rule per line. */
  rules: string;
  /** The steps of one worked round. */
  example: string[];
}

export interface Decline extends IllustratedEntry {
  reason: string;
  /** Spoken lines, in order: say it first, if pressed, stay firm. */
  lines: [string, string, string];
  tip: string;
}

export interface WaiterCard extends IllustratedEntry {
  title: string;
  line: string;
  tip: string;
}

export type SituationGroup = 'arriving' | 'toasting' | 'pressure' | 'table' | 'leaving';

export interface Situation extends Entry {
  group: SituationGroup;
  title: string;
  advice: string;
  line: string;
}

export interface GlossaryTerm extends Entry {
  term: string;
  meaning: string;
}

export interface SafetyTopic extends Entry {
  /** `sign`: danger signs. `do` and `avoid`: first aid. `fact`: law and medicine. */
  kind: 'sign' | 'do' | 'avoid' | 'fact';
  title: string;
  items: string[];
}

/** `honour` is the top seat of a table that has no host and guest roles. */
export type ReaderSeat =
  'chief-host' | 'deputy-host' | 'chief-guest' | 'other-guest' | 'junior' | 'honour';

export interface BriefingMoment {
  when: string;
  /** Assumes no alcohol. */
  text: string;
  /** Replaces `text` for a reader who is drinking. */
  drinkingText?: string;
}

export interface BriefingRole {
  id: string;
  name: string;
  /** `null` when the occasion has no fixed seat for this role. */
  seat: ReaderSeat | null;
  /** Where the seat is, or how to choose one when `seat` is `null`. */
  seatAdvice: string;
  moments: BriefingMoment[];
  toastIds: [string, string, string];
  avoid: [string, string, string];
  /** The spoken line with which a reader who is not drinking says so. */
  teaLine: string;
}

export interface BriefingOccasion {
  id: SceneId;
  /** `ranked`: host and guest roles. `open`: one seat of honour, and open seats. */
  layout: 'ranked' | 'open';
  isAlcoholFree: boolean;
  seatingNote: string;
  /** The first role is the default. */
  roles: BriefingRole[];
}

export type EntryKind =
  | 'maxim'
  | 'seat'
  | 'region'
  | 'act'
  | 'fish'
  | 'toast'
  | 'scene'
  | 'game'
  | 'playable'
  | 'decline'
  | 'waiter'
  | 'situation'
  | 'term'
  | 'safety';

/** Identifies one entry of the handbook. */
export interface EntryReference {
  kind: EntryKind;
  id: string;
}

export type QuestionTopic =
  'seating' | 'flow' | 'manners' | 'fish' | 'occasions' | 'regions' | 'health';

export interface Question {
  id: string;
  topic: QuestionTopic;
  /** Whether `stem` puts the reader in a situation. */
  isScenario: boolean;
  stem: string;
  options: [string, string, string, string];
  answerIndex: number;
  explanation: string;
  /** The entry that teaches the answer. */
  source: EntryReference;
}

/** A spoken line in both languages. */
export interface Phrase {
  chinese: string;
  /** One syllable per Han character of `chinese`. */
  pinyin: string[];
  english: string;
}

/** Identifies the lines of one phrase card. A `tea-line` belongs to a role of an occasion. */
export type PhraseReference =
  | { kind: 'toast' | 'decline' | 'waiter' | 'situation' | 'fish' | 'term'; id: string }
  | { kind: 'tea-line'; sceneId: SceneId; roleId: string };
