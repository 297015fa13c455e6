import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ScreenProps, StackParamList } from '@/types/navigation';

export type PushedScreenName = Exclude<keyof StackParamList, 'Tabs'>;

/** A screen's module is evaluated when the screen first opens, not at launch. */
export const SCREEN_LOADERS: {
  [Name in PushedScreenName]: () => ComponentType<ScreenProps<Name>>;
} = {
  QuickReference: () => require('@/screens/QuickReferenceScreen').QuickReferenceScreen,
  Seating: () => require('@/screens/SeatingScreen').SeatingScreen,
  Region: () => require('@/screens/RegionScreen').RegionScreen,
  ToastingFlow: () => require('@/screens/ToastingFlowScreen').ToastingFlowScreen,
  Fish: () => require('@/screens/FishScreen').FishScreen,
  Scenes: () => require('@/screens/ScenesScreen').ScenesScreen,
  Favorites: () => require('@/screens/FavoritesScreen').FavoritesScreen,
  PhraseCard: () => require('@/screens/PhraseCardScreen').PhraseCardScreen,
  Games: () => require('@/screens/GamesScreen').GamesScreen,
  SevenGame: () => require('@/screens/SevenGameScreen').SevenGameScreen,
  DiceGame: () => require('@/screens/DiceGameScreen').DiceGameScreen,
  NumberBomb: () => require('@/screens/NumberBombScreen').NumberBombScreen,
  TraditionalGames: () => require('@/screens/TraditionalGamesScreen').TraditionalGamesScreen,
  GameRule: () => require('@/screens/GameRuleScreen').GameRuleScreen,
  Quiz: () => require('@/screens/QuizScreen').QuizScreen,
  QuizRound: () => require('@/screens/QuizRoundScreen').QuizRoundScreen,
  QuizResult: () => require('@/screens/QuizResultScreen').QuizResultScreen,
  MistakeBook: () => require('@/screens/MistakeBookScreen').MistakeBookScreen,
  BriefingForm: () => require('@/screens/BriefingFormScreen').BriefingFormScreen,
  Briefing: () => require('@/screens/BriefingScreen').BriefingScreen,
  Decline: () => require('@/screens/DeclineScreen').DeclineScreen,
  Situations: () => require('@/screens/SituationsScreen').SituationsScreen,
  Situation: () => require('@/screens/SituationScreen').SituationScreen,
  Glossary: () => require('@/screens/GlossaryScreen').GlossaryScreen,
  Safety: () => require('@/screens/SafetyScreen').SafetyScreen,
  Search: () => require('@/screens/SearchScreen').SearchScreen,
  Disclaimer: () => require('@/screens/DisclaimerScreen').DisclaimerScreen,
  Licenses: () => require('@/screens/LicensesScreen').LicensesScreen,
};

/** iOS 26 swipes back from anywhere on the screen, which competes with a screen's own drags. */
export const SCREEN_OPTIONS: Partial<Record<PushedScreenName, NativeStackNavigationOptions>> = {
  Fish: { gestureEnabled: false },
  Favorites: { fullScreenGestureEnabled: false },
  MistakeBook: { fullScreenGestureEnabled: false },
  QuizRound: { fullScreenGestureEnabled: false },
  SevenGame: { fullScreenGestureEnabled: false },
};
