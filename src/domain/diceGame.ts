import { getRandomInteger, type Random } from './random';

export const DICE_COUNTS = [1, 2, 3] as const;

/** The faces of one player's dice. */
export type Roll = number[];

type DiceStatus =
  { kind: 'turn'; playerIndex: number } | { kind: 'win'; playerIndex: number } | { kind: 'tie' };

export function getTotal(roll: Roll): number {
  return roll.reduce((total, face) => total + face, 0);
}

/** `rolls` holds the rolls of the current round, in player order. */
export function getDiceStatus(rolls: readonly Roll[]): DiceStatus {
  const [firstTotal, secondTotal] = rolls.map(getTotal);
  if (firstTotal === undefined || secondTotal === undefined) {
    return { kind: 'turn', playerIndex: rolls.length };
  }
  if (firstTotal === secondTotal) return { kind: 'tie' };
  return { kind: 'win', playerIndex: firstTotal > secondTotal ? 0 : 1 };
}

export function rollDice(diceCount: number, random: Random): Roll {
  return Array.from({ length: diceCount }, () => getRandomInteger(1, 6, random));
}
