import type { AppDriver } from '../support/AppDriver';
import type { Scenario } from './scenario';

const openGame = (app: AppDriver, key: 'seven' | 'dice' | 'numberBomb' | 'traditionalGames') =>
  app.tap(app.t('games.title'), app.t(`${key}.title`));

async function playSeven(app: AppDriver, sayCount: number) {
  await openGame(app, 'seven');
  await app.tapInGame(app.t('games.start'), ...Array(sayCount).fill(app.t('seven.say')));
}

async function rollDice(app: AppDriver, randomValues: number[]) {
  await openGame(app, 'dice');
  await app.tap(app.t('dice.count', { count: 3 }));
  for (const value of randomValues) {
    await app.fixRandom(value);
    await app.tapInGame(app.t('dice.turn.action'));
  }
}

/** The secret is 51. */
async function playBomb(app: AppDriver, guesses: string[]) {
  await app.fixRandom(0.5);
  await openGame(app, 'numberBomb');
  await app.tap(app.t('games.start'));
  for (const guess of guesses) {
    await app.typeText(guess);
    await app.tapInGame(app.t('numberBomb.guess'));
  }
}

const records = { 'game-record': { sevenBestOpen: 41, sevenBestHidden: 12 } };

export const GAME_SCENARIOS: Scenario[] = [
  { name: 'games', open: (app) => app.tap(app.t('games.title')) },
  { name: 'seven-ready', records, open: (app) => openGame(app, 'seven') },
  {
    name: 'seven-running',
    records,
    async open(app) {
      // The round's timeout must not fire while the screen is inspected.
      await app.page.evaluate(`{
        const schedule = setTimeout;
        setTimeout = (callback, delay, ...rest) => (delay > 2500 ? 0 : schedule(callback, delay, ...rest));
      } 0`);
      await playSeven(app, 2);
    },
  },
  {
    name: 'seven-paused',
    records,
    async open(app) {
      await playSeven(app, 2);
      await app.tap(app.t('seven.pause'));
    },
  },
  { name: 'seven-new-record', open: (app) => playSeven(app, 7) },
  {
    name: 'seven-timeout',
    records,
    async open(app) {
      await playSeven(app, 1);
      await app.getControl(app.t('games.playAgain')).waitFor();
    },
  },
  { name: 'dice-ready', open: (app) => openGame(app, 'dice') },
  { name: 'dice-second-turn', open: (app) => rollDice(app, [0.1]) },
  { name: 'dice-win', open: (app) => rollDice(app, [0.55, 0.9]) },
  { name: 'dice-tie', open: (app) => rollDice(app, [0.7, 0.7]) },
  { name: 'bomb-setup', open: (app) => openGame(app, 'numberBomb') },
  { name: 'bomb-start', open: (app) => playBomb(app, []) },
  { name: 'bomb-invalid-guess', open: (app) => playBomb(app, ['30', '72', '88']) },
  { name: 'bomb-hit', open: (app) => playBomb(app, ['30', '72', '51']) },
  { name: 'bomb-only-secret-left', open: (app) => playBomb(app, ['50', '52']) },
  { name: 'traditional-games', open: (app) => openGame(app, 'traditionalGames') },
  {
    name: 'game-rule',
    async open(app) {
      await openGame(app, 'traditionalGames');
      await app.tap(app.getEntry('gameRules', 'finger-guessing').name);
    },
  },
];
