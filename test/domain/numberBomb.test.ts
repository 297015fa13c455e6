import * as fc from 'fast-check';

import { applyGuess, createBombGame, parseGuess } from '@/domain/numberBomb';
import { createSeededRandom, getRandomInteger } from '@/domain/random';

import { assertProperty, randomSeed } from '../helpers/property';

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
