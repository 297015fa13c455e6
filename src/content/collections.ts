import type {
  Act,
  BriefingOccasion,
  Decline,
  FishRule,
  GameRule,
  GlossaryTerm,
  Language,
  Maxim,
  Question,
  RegionNote,
  SafetyTopic,
  SceneGuide,
  SeatRole,
  Situation,
  Toast,
  WaiterCard,
} from '@/types/content';

export interface EntryTypes {
  maxims: Maxim;
  seatRoles: SeatRole;
  regions: RegionNote;
  acts: Act;
  fishRules: FishRule;
  toasts: Toast;
  sceneGuides: SceneGuide;
  gameRules: GameRule;
  questions: Question;
  briefings: BriefingOccasion;
  declines: Decline;
  waiterCards: WaiterCard;
  situations: Situation;
  glossary: GlossaryTerm;
  safety: SafetyTopic;
}

export type CollectionName = keyof EntryTypes;

type Loaders = { [Name in CollectionName]: () => EntryTypes[Name][] };

/** Each file is evaluated at its first use. `test/build/content.test.ts` validates the shapes. */
const LOADERS: Record<Language, Loaders> = {
  zh: {
    maxims: () => require('./zh/maxims.json'),
    seatRoles: () => require('./zh/seat-roles.json'),
    regions: () => require('./zh/regions.json'),
    acts: () => require('./zh/acts.json'),
    fishRules: () => require('./zh/fish-rules.json'),
    toasts: () => require('./zh/toasts.json'),
    sceneGuides: () => require('./zh/scene-guides.json'),
    gameRules: () => require('./zh/game-rules.json'),
    questions: () => require('./zh/questions.json'),
    briefings: () => require('./zh/briefings.json'),
    declines: () => require('./zh/declines.json'),
    waiterCards: () => require('./zh/waiter-cards.json'),
    situations: () => require('./zh/situations.json'),
    glossary: () => require('./zh/glossary.json'),
    safety: () => require('./zh/safety.json'),
  },
  en: {
    maxims: () => require('./en/maxims.json'),
    seatRoles: () => require('./en/seat-roles.json'),
    regions: () => require('./en/regions.json'),
    acts: () => require('./en/acts.json'),
    fishRules: () => require('./en/fish-rules.json'),
    toasts: () => require('./en/toasts.json'),
    sceneGuides: () => require('./en/scene-guides.json'),
    gameRules: () => require('./en/game-rules.json'),
    questions: () => require('./en/questions.json'),
    briefings: () => require('./en/briefings.json'),
    declines: () => require('./en/declines.json'),
    waiterCards: () => require('./en/waiter-cards.json'),
    situations: () => require('./en/situations.json'),
    glossary: () => require('./en/glossary.json'),
    safety: () => require('./en/safety.json'),
  },
};

export function getCollection<Name extends CollectionName>(
  name: Name,
  language: Language,
): EntryTypes[Name][] {
  return LOADERS[language][name]();
}

/** Throws when the collection has no entry with `id`. Filter stored ids before calling it. */
export function getEntry<Name extends CollectionName>(
  name: Name,
  language: Language,
  id: string,
): EntryTypes[Name] {
  const entry = getCollection(name, language).find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`Collection "${name}" (${language}) has no entry with id "${id}".`);
  return entry;
}
