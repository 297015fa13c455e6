import * as fc from 'fast-check';

import { getDiceStatus, rollDice } from '@/domain/diceGame';
import { applyGuess, createBombGame, parseGuess } from '@/domain/numberBomb';
import { createSeededRandom, getRandomInteger } from '@/domain/random';
import { getExpectedAnswer, recordStreak } from '@/domain/sevenGame';

import { assertProperty, randomSeed } from '../helpers/property';

describe('seven', () => {
  it.each([
    [6, 'say', 'say'],
    [7, 'pass', 'pass'],
    [14, 'pass', 'pass'],
    [17, 'pass', 'say'],
    [70, 'pass', 'pass'],
    [71, 'pass', 'say'],
  ])('answers %i with "%s" when open and "%s" when hidden', (number, open, hidden) => {
    expect(getExpectedAnswer(number, 'open')).toBe(open);
    expect(getExpectedAnswer(number, 'hidden')).toBe(hidden);
  });

  const record = { sevenBestOpen: 5, sevenBestHidden: 9 };

  it("raises only the played variant's best", () => {
    expect(recordStreak(record, 'hidden', 12)).toEqual({ sevenBestOpen: 5, sevenBestHidden: 12 });
  });

  it('keeps the best after a shorter run', () => {
    expect(recordStreak(record, 'hidden', 8)).toBe(record);
  });
});

describe('dice', () => {
  it('rolls every face from 1 to 6 and no other', () => {
    expect(new Set(rollDice(200, createSeededRandom(6)))).toEqual(new Set([1, 2, 3, 4, 5, 6]));
  });

  it.each([
    [[[6, 1]], { kind: 'turn', playerIndex: 1 }],
    [
      [
        [4, 4],
        [6, 1],
      ],
      { kind: 'win', playerIndex: 0 },
    ],
    [
      [
        [3, 4],
        [6, 1],
      ],
      { kind: 'tie' },
    ],
  ])('judges %j as %j', (rolls, expectedStatus) => {
    expect(getDiceStatus(rolls)).toEqual(expectedStatus);
  });
});

describe('number bomb', () => {
  const newGame = createBombGame(4, () => 0.5);

  it.each([
    [0, 2],
    [0.999_999, 99],
  ])('for a random value of %f hides the secret at %i', (value, expectedSecret) => {
    expect(createBombGame(2, () => value).secret).toBe(expectedSecret);
  });

  it.each(['50', ' ５０ ', '050'])('reads "%s" as 50', (input) => {
    expect(parseGuess(input, newGame)).toBe(50);
  });

  it.each(['', '5.5', '1e1', '-3', '5 0', 'fifty', '1', '100'])('refuses "%s"', (input) => {
    expect(parseGuess(input, newGame)).toBeNull();
  });

  it('ends every game with exactly one loser: the player whose turn it is', () => {
    assertProperty(
      fc.property(fc.integer({ min: 2, max: 12 }), randomSeed, (playerCount, seed) => {
        const random = createSeededRandom(seed);
        let game = createBombGame(playerCount, random);
        for (let turn = 0; turn < 98 && !game.loss; turn += 1) {
          game = applyGuess(game, getRandomInteger(game.low + 1, game.high - 1, random));
        }

        const completedTurnCount = game.guesses.length - (game.loss === 'hit' ? 1 : 0);
        expect(game.loss).toBeDefined();
        expect(game.playerIndex).toBe(completedTurnCount % playerCount);
      }),
    );
  });
});
