import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { RESTART_DELAY_MS } from '@/hooks/useSevenGame';

import { tapInGame } from '../helpers/actions';
import { advanceTime, getControl, launchApp, readRecord, tap } from '../helpers/app';

const SIX_ANSWERS = Array(6).fill('Say');

async function startRun(records = {}) {
  jest.mocked(AppState.addEventListener).mockImplementation(() => ({ remove() {} }));
  jest.mocked(AppState.addEventListener).mockClear();
  const services = await launchApp(records);
  await tap('Games', 'Seven', 'Start');
  return services;
}

function emitAppState(eventType: string, state?: string) {
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (type === eventType) act(() => listener(state));
  }
}

it('says why a wrong answer ended the run', async () => {
  await startRun();
  await tapInGame(...SIX_ANSWERS, 'Say');
  expect(screen.getByText('7 is 1 × 7, so it is a pass.')).toBeOnTheScreen();
});

it('ends the run after three seconds without an answer', async () => {
  await startRun();
  await advanceTime(2999);
  expect(screen.queryByText(/^Time ran out/)).not.toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

it('counts a tap after the deadline as a timeout, even if the timer is late', async () => {
  await startRun();
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 3001);
  await tap('Say');
  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

it('marks a new record', async () => {
  await startRun();
  await tapInGame('Say', 'Pass');
  expect(screen.getByText('New record: 1 in a row')).toBeOnTheScreen();
});

it('does not mark a run that only equals the best', async () => {
  await startRun({ 'game-record': { sevenBestOpen: 1, sevenBestHidden: 0 } });
  await tapInGame('Say', 'Pass');
  expect(screen.getByText('Run over: 1 in a row')).toBeOnTheScreen();
});

it('starts the next run from a streak of 0', async () => {
  await startRun();
  await tapInGame('Say', 'Pass');
  await advanceTime(RESTART_DELAY_MS);
  await tap('Play again');
  expect(screen.getByLabelText('Current streak 0')).toBeOnTheScreen();
});

it('answers once on a bounced double tap', async () => {
  await startRun();
  await tapInGame('Say');
  await advanceTime(80);
  await tap('Say');
  expect(screen.getByLabelText('Current streak 1')).toBeOnTheScreen();
});

it('locks the variant during a run', async () => {
  await startRun();
  expect(getControl('Hidden')).toBeDisabled();
});

it('records a streak when the run is left by Back', async () => {
  const services = await startRun();
  await tapInGame('Say', 'Say', 'Back');
  expect(readRecord(services, 'game-record')).toEqual({ sevenBestOpen: 2, sevenBestHidden: 0 });
});

it('hides the number during a phone call', async () => {
  await startRun();
  await tapInGame('Say', 'Say');
  emitAppState('change', 'inactive');
  expect(screen.queryByText('3')).not.toBeOnTheScreen();
});

it('resumes the run after a long phone call', async () => {
  await startRun();
  await tapInGame('Say', 'Say');
  emitAppState('change', 'background');
  await advanceTime(10_000);
  await tapInGame('Resume', 'Say');

  expect(screen.getByLabelText('Current streak 3')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('pauses under the notification shade', async () => {
    await startRun();
    emitAppState('blur');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
}

it('keeps the outcome when a late answer lands on "Play again"', async () => {
  await startRun();
  await advanceTime(3100);
  await tap('Play again');
  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

it('has no time limit with a screen reader on', async () => {
  const { screenReader } = await startRun();
  act(() => screenReader.setEnabled(true));
  await advanceTime(10_000);
  await tap('Say');
  expect(screen.getByLabelText('Current streak 1')).toBeOnTheScreen();
});
