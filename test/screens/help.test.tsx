import { screen } from '@testing-library/react-native';

import { getEntry } from '@/content/collections';

import { launchApp, tap, typeSearch } from '../helpers/app';

describe('within three taps of Home', () => {
  it('a junior who is driving finds their seat among ten, and what to say', async () => {
    await launchApp();
    await tap('A banquet tonight?');
    await tap('One more', 'One more');
    await tap('Show my briefing');
    expect(screen.getByLabelText('Open seat, You')).toBeOnTheScreen();

    await tap('Driving');
    expect(screen.getByText(getEntry('declines', 'en', 'driving').lines[0])).toBeOnTheScreen();
  });

  it('a son-in-law finds what 带酒 means', async () => {
    await launchApp({ settings: { language: 'zh' } });
    await tap('搜索手册');
    await typeSearch('带酒');
    expect(screen.getByText(getEntry('glossary', 'zh', 'dai-jiu').meaning)).toBeOnTheScreen();
  });

  it("a son-in-law finds how to slow his father-in-law's toasts", async () => {
    const { title, line } = getEntry('situations', 'zh', 'father-in-law-toasts');
    await launchApp({ settings: { language: 'zh' } });
    await tap('救场', '遇事怎么办');
    await tap(title);
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  });

  it('a foreign guest shows the waiter their allergy in Chinese', async () => {
    await launchApp();
    await tap('Help', 'Shellfish allergy');
    expect(
      screen.getByLabelText(getEntry('waiterCards', 'zh', 'shellfish').line),
    ).toBeOnTheScreen();
  });
});

it('reaches a way to decline in two taps from the health banner', async () => {
  await launchApp();
  await tap('Tea shows equal respect', 'Pregnant');
  expect(screen.getByLabelText(getEntry('declines', 'zh', 'pregnancy').lines[0])).toBeOnTheScreen();
});

it('shows a glossary term with its pinyin', async () => {
  await launchApp();
  await tap('Help', 'Glossary');
  expect(screen.getByText('zhǔ péi')).toBeOnTheScreen();
});

it('hands 120 to the phone app', async () => {
  const { dialer } = await launchApp();
  await tap('Help', 'Someone has drunk too much', 'Call 120');
  expect(dialer.phoneNumbers).toEqual(['120']);
});

it('says so when the call is not placed', async () => {
  const { dialer } = await launchApp();
  dialer.openDialer = () => Promise.reject(new Error('No phone app'));
  await tap('Help', 'Someone has drunk too much', 'Call 120');
  expect(screen.getByText(/dial 120 on a phone/)).toBeOnTheScreen();
});
