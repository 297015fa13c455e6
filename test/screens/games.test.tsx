import { fireEvent, screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';

import { tapInGame } from '../helpers/actions';
import { getControl, launchApp, tap } from '../helpers/app';

it.each([
  [[]],
  [['Seven']],
  [['Dice']],
  [['Number bomb']],
  [['Number bomb', 'Start']],
  [['Traditional games']],
  [['Traditional games', 'Tiger, stick, chicken']],
])('shows the no-pressure line under Games %j', async (labels) => {
  await launchApp();
  await tap('Games', ...labels);
  expect(screen.getByText('For fun only — no pressure to drink; tea works too.')).toBeOnTheScreen();
});

it('shows the players, rules and worked round of a traditional game', async () => {
  const { name, players, rules, example } = getEntry('gameRules', 'en', 'finger-guessing');
  await launchApp();
  await tap('Games', 'Traditional games', name);

  for (const text of [players, ...rules.split('\n'), ...example]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('dice', () => {
  /** Each random value gives one player equal faces on three dice. */
  async function rollThreeDice(...randomValues: number[]) {
    await launchApp();
    await tap('Games', 'Dice', '3 dice');
    for (const value of randomValues) {
      jest.spyOn(Math, 'random').mockReturnValue(value);
      await tapInGame('Roll');
    }
  }

  it('totals the chosen number of dice', async () => {
    await rollThreeDice(0.99);
    expect(screen.getByLabelText('Player 1, Total 18')).toBeOnTheScreen();
  });

  it('locks the number of dice between the two rolls', async () => {
    await rollThreeDice(0.99);
    expect(getControl('1 die')).toBeDisabled();
  });

  it('names the player with the higher total', async () => {
    await rollThreeDice(0, 0.99);
    expect(screen.getByText('Player 2 wins')).toBeOnTheScreen();
  });

  it('has the first player roll again after a tie', async () => {
    await rollThreeDice(0.5, 0.5);
    await tapInGame('Reroll');
    expect(screen.getByText('Player 2’s turn')).toBeOnTheScreen();
  });
});

describe('number bomb', () => {
  /** Three players, with the secret at 51. */
  async function enterGuesses(...guesses: string[]) {
    await launchApp();
    await tap('Games', 'Number bomb', 'One fewer');
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await tap('Start');
    for (const guess of guesses) {
      fireEvent.changeText(screen.getByLabelText('Your guess'), guess);
      await tapInGame('Guess');
    }
  }

  it('narrows the range and passes the turn round the table', async () => {
    await enterGuesses('20', '80', ' ３０ ');
    expect(
      screen.getByLabelText('Player 1’s turn. The bomb is between 30 and 80'),
    ).toBeOnTheScreen();
  });

  it('gives a hint for an invalid guess, which costs no turn', async () => {
    await enterGuesses('20', '20');

    expect(screen.getByText(/^Enter a whole number from 21 to 99/)).toBeOnTheScreen();
    expect(screen.getByText('Player 2’s turn')).toBeOnTheScreen();
  });

  it('shows the next player no hint after a double tap', async () => {
    await enterGuesses('20');
    await tap('Guess');

    expect(screen.getByText('Player 2’s turn')).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter a whole number/)).not.toBeOnTheScreen();
  });

  it('ends when a player hits the bomb', async () => {
    await enterGuesses('20', '51');
    expect(screen.getByText('Player 2 loses')).toBeOnTheScreen();
  });

  it('ends when a player is left with only the bomb', async () => {
    await enterGuesses('50', '52');
    expect(screen.getByText('Player 3 loses')).toBeOnTheScreen();
  });
});
