import { screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';

import { getControl, launchApp, relaunchApp, tap } from '../helpers/app';

const [junior] = getEntry('briefings', 'en', 'business').roles;

async function showBriefing(...choices: string[]) {
  await launchApp();
  await tap('A banquet tonight?', ...choices, 'Show my briefing');
}

it('defaults to not drinking', async () => {
  await launchApp();
  await tap('A banquet tonight?');
  expect(getControl('Not drinking')).toBeChecked();
});

it('remembers the choices after a relaunch', async () => {
  const services = await launchApp();
  await tap('A banquet tonight?', 'Deputy host', 'One more');
  await relaunchApp(services);
  await tap('A banquet tonight?');

  expect(getControl('Deputy host')).toBeSelected();
  expect(screen.getByText('9 people')).toBeOnTheScreen();
});

it("selects an occasion's first role when it lacks the chosen one", async () => {
  await launchApp();
  await tap('A banquet tonight?', 'Family dinner');
  expect(getControl('Meeting the family')).toBeSelected();
});

it('stops the headcount at six', async () => {
  await launchApp();
  await tap('A banquet tonight?', 'One fewer', 'One fewer');
  expect(getControl('One fewer')).toBeDisabled();
});

it('gives a reader who is not drinking the line for the host', async () => {
  await showBriefing();
  expect(screen.getByText(junior.teaLine)).toBeOnTheScreen();
});

it('leaves that line out for a reader who is drinking', async () => {
  await showBriefing('Drinking a little');

  expect(screen.getByText('Three toasts')).toBeOnTheScreen();
  expect(screen.queryByText(junior.teaLine)).not.toBeOnTheScreen();
});

it('keeps the thank-the-teacher banquet alcohol-free', async () => {
  await showBriefing('Drinking a little', 'Thank-the-teacher banquet');
  expect(screen.getByText('Not drinking')).toBeOnTheScreen();
});

it("says that a family sits by age, and that the host's arrangement comes first", async () => {
  await showBriefing('Family dinner');
  expect(screen.getByText(/generation and age.*arrangement comes first/)).toBeOnTheScreen();
});

it('opens a suggested toast as a phrase card', async () => {
  const [toastId] = junior.toastIds;
  await showBriefing();
  await tap(getEntry('toasts', 'en', toastId).text);
  expect(screen.getByLabelText(getEntry('toasts', 'zh', toastId).text)).toBeOnTheScreen();
});
