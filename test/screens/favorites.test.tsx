import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFavorites, getListedToastIds, tapOnToast } from '../helpers/actions';
import { doubleTap, getControl, launchApp, readRecord, swipeRow, tap } from '../helpers/app';

const SAMPLE_BACKUP = 'JLBAK1:eyJ2IjoxLCJmYXZvcml0ZXMiOlsidDAxMiIsInQwNDciXX0=';

async function openFavorites(...toastIds: string[]) {
  const services = await launchApp({ favorites: createFavorites(...toastIds) });
  await tap('Favourites');
  return services;
}

describe('the list', () => {
  it('puts the newest first', async () => {
    await openFavorites('t005', 't001', 't009');
    expect(getListedToastIds()).toEqual(['t009', 't001', 't005']);
  });

  it('removes a swiped toast', async () => {
    await openFavorites('t001', 't002');
    await swipeRow('t002');
    expect(getListedToastIds()).toEqual(['t001']);
  });

  it('keeps a toast after a short swipe', async () => {
    await openFavorites('t001');
    await swipeRow('t001', 40);
    expect(getListedToastIds()).toEqual(['t001']);
  });

  it('restores a removed toast to its position on Undo', async () => {
    await openFavorites('t001', 't002', 't003');
    await tapOnToast('t002', 'Remove from favourites');
    await tap('Undo');
    expect(getListedToastIds()).toEqual(['t003', 't002', 't001']);
  });

  it('removes one toast on a double tap', async () => {
    await openFavorites('t001', 't002');
    await doubleTap('Remove from favourites');
    expect(getListedToastIds()).toEqual(['t001']);
  });

  it('hides and keeps a stored id that the content lacks', async () => {
    const services = await openFavorites('t999', 't001');
    await tapOnToast('t001', 'Remove from favourites');

    expect(getListedToastIds()).toEqual([]);
    expect(readRecord(services, 'favorites')).toEqual(createFavorites('t999'));
  });

  it('links to the library when it is empty', async () => {
    await openFavorites();
    await tap('Browse the Toast Library');
    expect(screen.getByText('60 toasts')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('copies and shares the backup string alone', async () => {
    const { clipboard, textSharing } = await openFavorites('t047', 't012');
    await tap('Export');
    expect([clipboard.text, ...textSharing.sharedTexts]).toEqual([SAMPLE_BACKUP, SAMPLE_BACKUP]);
  });

  it('is disabled with nothing saved', async () => {
    await openFavorites();
    expect(getControl('Export')).toBeDisabled();
  });

  it('shares once on a double tap', async () => {
    const { textSharing } = await openFavorites('t001');
    await doubleTap('Export');
    expect(textSharing.sharedTexts).toHaveLength(1);
  });

  it('points to the clipboard when the share sheet fails', async () => {
    const { textSharing } = await openFavorites('t001');
    textSharing.shareText = () => Promise.reject(new Error('Unavailable'));
    await tap('Export');
    expect(screen.getByText(/^The backup is on the clipboard/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it("adds both toasts of the specification's sample", async () => {
    const { clipboard } = await openFavorites();
    clipboard.text = SAMPLE_BACKUP;
    await tap('Import from clipboard');
    expect(screen.getByText('2 added, 0 skipped')).toBeOnTheScreen();
  });

  it('merges with the saved toasts', async () => {
    const { clipboard } = await openFavorites('t001', 't012');
    clipboard.text = SAMPLE_BACKUP;
    await tap('Import from clipboard');
    expect(getListedToastIds()).toEqual(['t047', 't012', 't001']);
  });

  it('names the cause of a refusal', async () => {
    const { clipboard } = await openFavorites();
    clipboard.text = SAMPLE_BACKUP.slice(0, 30);
    await tap('Import from clipboard');
    expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
  });

  it('reports an empty clipboard', async () => {
    await openFavorites();
    await tap('Import from clipboard');
    expect(screen.getByText('Clipboard is empty')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    it('mentions the paste prompt when the clipboard reads as empty', async () => {
      await openFavorites();
      await tap('Import from clipboard');
      expect(screen.getByText(/Allow Paste/)).toBeOnTheScreen();
    });
  }

  it('keeps its report on a double tap', async () => {
    const { clipboard } = await openFavorites();
    clipboard.text = SAMPLE_BACKUP;
    await doubleTap('Import from clipboard');
    expect(screen.getByText('2 added, 0 skipped')).toBeOnTheScreen();
  });

  it('drops its report when a toast is removed', async () => {
    const { clipboard } = await openFavorites();
    clipboard.text = SAMPLE_BACKUP;
    await tap('Import from clipboard', 'Remove from favourites');
    expect(screen.getByText(/^1 toast saved/)).toBeOnTheScreen();
  });

  it('keeps the order of imported toasts across a removal and its Undo', async () => {
    const { clipboard } = await openFavorites();
    clipboard.text = SAMPLE_BACKUP;
    await tap('Import from clipboard');
    await tapOnToast('t047', 'Remove from favourites');
    await tap('Undo');
    expect(getListedToastIds()).toEqual(['t012', 't047']);
  });
});
