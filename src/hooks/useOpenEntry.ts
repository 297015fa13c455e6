import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { EntryReference } from '@/types/content';

/** The screen that shows each kind of entry. The other kinds open as phrase cards. */
const SCREEN_NAMES = {
  maxim: 'QuickReference',
  seat: 'Seating',
  region: 'Region',
  act: 'ToastingFlow',
  fish: 'Fish',
  scene: 'Scenes',
  game: 'GameRule',
  situation: 'Situation',
  safety: 'Safety',
} as const;

/** The games that are played on the phone. `key` is the id of a `playable` entry. */
export const PLAYABLE_GAMES = [
  { key: 'seven', screen: 'SevenGame' },
  { key: 'dice', screen: 'DiceGame' },
  { key: 'numberBomb', screen: 'NumberBomb' },
] as const;

/** Returns a function that opens the screen of a handbook entry, at that entry. */
export function useOpenEntry(): (reference: EntryReference) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ kind, id }) => {
      if (kind === 'toast' || kind === 'decline' || kind === 'waiter' || kind === 'term') {
        navigation.navigate('PhraseCard', { kind, id });
      } else if (kind === 'playable') {
        navigation.navigate(PLAYABLE_GAMES.find(({ key }) => key === id)?.screen ?? 'Games');
      } else {
        navigation.navigate(SCREEN_NAMES[kind], { entryId: id });
      }
    },
    [navigation],
  );
}
