import { getDiceStatus, rollDice } from '@/domain/diceGame';
import { createSeededRandom } from '@/domain/random';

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
