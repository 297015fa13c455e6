import { getRandomInteger, type Random } from './random';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 12;
export const INITIAL_RANGE = { low: 1, high: 100 } as const;

export interface BombGame {
  playerCount: number;
  secret: number;
  /** Exclusive bounds of the next guess. */
  low: number;
  high: number;
  /** The player whose turn it is or, once `loss` is set, the loser. */
  playerIndex: number;
  guesses: { playerIndex: number; value: number }[];
  /** `hit`: the player guessed the secret. `onlySecretLeft`: only the secret was left to guess. */
  loss?: 'hit' | 'onlySecretLeft';
}

export function createBombGame(playerCount: number, random: Random): BombGame {
  const secret = getRandomInteger(INITIAL_RANGE.low + 1, INITIAL_RANGE.high - 1, random);
  return { ...INITIAL_RANGE, playerCount, secret, playerIndex: 0, guesses: [] };
}

/** Returns the integer in `input` if it lies strictly inside the range, and otherwise `null`. */
export function parseGuess(input: string, { low, high }: BombGame): number | null {
  const digits = input.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) return null;
  const guess = Number(digits);
  return guess > low && guess < high ? guess : null;
}

/** `guess` must come from `parseGuess`. */
export function applyGuess(game: BombGame, guess: number): BombGame {
  const guesses = [...game.guesses, { playerIndex: game.playerIndex, value: guess }];
  if (guess === game.secret) return { ...game, guesses, loss: 'hit' };

  const low = guess < game.secret ? guess : game.low;
  const high = guess > game.secret ? guess : game.high;
  const playerIndex = (game.playerIndex + 1) % game.playerCount;
  const loss = high - low === 2 ? 'onlySecretLeft' : undefined;
  return { ...game, low, high, playerIndex, guesses, loss };
}
