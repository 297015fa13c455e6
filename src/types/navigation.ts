import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PhraseReference } from './content';

export type TabParamList = {
  Home: undefined;
  Toasts: undefined;
  Help: undefined;
  Settings: undefined;
};

/** Opens a screen at one of its entries. */
type EntryParams = { entryId: string };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  QuickReference: EntryParams | undefined;
  Seating: EntryParams | undefined;
  Region: EntryParams;
  ToastingFlow: EntryParams | undefined;
  Fish: EntryParams | undefined;
  Scenes: EntryParams | undefined;
  Favorites: undefined;
  PhraseCard: PhraseReference;
  Games: undefined;
  SevenGame: undefined;
  DiceGame: undefined;
  NumberBomb: undefined;
  TraditionalGames: undefined;
  GameRule: EntryParams;
  Quiz: undefined;
  QuizRound: { mode: 'quiz' | 'practice' };
  QuizResult: { score: number };
  MistakeBook: undefined;
  BriefingForm: undefined;
  Briefing: undefined;
  Decline: undefined;
  Situations: undefined;
  Situation: EntryParams;
  Glossary: undefined;
  Safety: EntryParams | undefined;
  Search: undefined;
  Disclaimer: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
