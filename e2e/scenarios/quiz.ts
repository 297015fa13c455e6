import type { AppDriver } from '../support/AppDriver';
import { createSampleMistakes, createSampleQuizResults } from './sampleRecords';
import type { Scenario } from './scenario';

async function startQuiz(app: AppDriver) {
  await app.fixRandom(0.37);
  await app.tap(app.t('quiz.title'), app.t('quiz.start'));
}

function createAnswerScenario(name: string, isCorrect: boolean): Scenario {
  return {
    name,
    async open(app) {
      await startQuiz(app);
      await (await app.getQuizOption(isCorrect)).click();
    },
  };
}

function createResultScenario(rank: string, score: number, historyLength: number): Scenario {
  return {
    name: `quiz-result-${rank}`,
    records: { 'quiz-results': createSampleQuizResults(historyLength) },
    async open(app) {
      await startQuiz(app);
      await app.answerQuiz(score);
      await app.tap(app.t('quiz.seeResult'));
    },
  };
}

const openMistakeBook = (app: AppDriver, ...labels: string[]) =>
  app.tap(app.t('quiz.title'), app.t('mistakes.title'), ...labels);

const mistakes = createSampleMistakes(3);

export const QUIZ_SCENARIOS: Scenario[] = [
  { name: 'quiz-first', open: (app) => app.tap(app.t('quiz.title')) },
  {
    name: 'quiz-history',
    records: { mistakes, 'quiz-results': createSampleQuizResults(20) },
    open: (app) => app.tap(app.t('quiz.title')),
  },
  { name: 'quiz-question', open: startQuiz },
  createAnswerScenario('quiz-right', true),
  createAnswerScenario('quiz-wrong', false),
  createResultScenario('novice', 3, 0),
  createResultScenario('seasoned', 7, 7),
  createResultScenario('master', 10, 20),
  { name: 'mistakes-empty', open: (app) => openMistakeBook(app) },
  { name: 'mistakes', records: { mistakes }, open: (app) => openMistakeBook(app) },
  {
    name: 'mistakes-clear',
    records: { mistakes },
    open: (app) => openMistakeBook(app, app.t('mistakes.clearAll')),
  },
  {
    name: 'mistakes-practice',
    records: { mistakes: createSampleMistakes(83) },
    async open(app) {
      await app.fixRandom(0.8);
      await openMistakeBook(app, app.t('mistakes.practice'));
    },
  },
];
