import { screen } from '@testing-library/react-native';

import * as iconButton from '@/components/ui/IconButton';
import { getEntry } from '@/content/collections';
import * as toasts from '@/domain/toasts';
import { NO_MATCH_DELAY_MS } from '@/hooks/useSearchTerms';

import { getHighlights, getListedToastIds, tapOnToast } from '../helpers/actions';
import { advanceTime, getControl, launchApp, readRecord, tap, typeSearch } from '../helpers/app';

async function openLibrary(language = 'en') {
  const services = await launchApp({ settings: { language } });
  await tap(language === 'en' ? 'Toast Library' : '祝酒词库');
  return services;
}

async function searchAndWait(query: string) {
  await typeSearch(query);
  await advanceTime(NO_MATCH_DELAY_MS);
}

describe('search', () => {
  it('finds and highlights a Chinese word', async () => {
    await openLibrary('zh');
    await typeSearch('　安康 ');

    expect(getListedToastIds()).toEqual(['t015', 't047', 't054']);
    expect(getHighlights()).toEqual(['安康', '安康', '安康']);
  });

  it('shows the keyword by which alone a toast matched', async () => {
    await openLibrary('zh');
    await typeSearch('岳父');

    expect(getEntry('toasts', 'zh', getListedToastIds()[0]).text).not.toContain('岳父');
    expect(getHighlights()).toContain('岳父');
  });

  it.each(['(', '.*', '\\', '🍺'])('treats %s as plain text', async (query) => {
    await openLibrary();
    await searchAndWait(query);
    expect(screen.getByText('No toast found')).toBeOnTheScreen();
  });

  it('keeps the results while pinyin is still being typed', async () => {
    await openLibrary('zh');
    await typeSearch('an k');
    await advanceTime(NO_MATCH_DELAY_MS - 1);
    expect(screen.getByText('共 60 条')).toBeOnTheScreen();
  });

  it('leaves the field uncontrolled and unlimited, for pinyin keyboards', async () => {
    await openLibrary('zh');
    await typeSearch('安康');

    const { value, maxLength } = screen.getByRole('searchbox').props;
    expect([value, maxLength]).toEqual([undefined, undefined]);
  });

  it('clears both the query and the category from the empty state', async () => {
    await openLibrary();
    await tap('Wedding');
    await searchAndWait('pizza');
    await tap('Clear filter');

    expect(screen.getByText('60 toasts')).toBeOnTheScreen();
  });

  it("finds a category's toasts by its name", async () => {
    await openLibrary('zh');
    await typeSearch('送别');
    expect(getListedToastIds().map((id) => getEntry('toasts', 'zh', id).category)).toContain(
      'farewell',
    );
  });

  it('counts one result in Chinese', async () => {
    await openLibrary('zh');
    await typeSearch('不亦乐乎');
    expect(screen.getByText('共 1 条')).toBeOnTheScreen();
  });
});

describe('Random', () => {
  it('puts a toast of the current category first', async () => {
    await openLibrary();
    await tap('Elders', 'Random');

    expect(screen.getByText('Random pick')).toBeOnTheScreen();
    expect(getEntry('toasts', 'en', getListedToastIds()[0]).category).toBe('elder');
  });

  it('does not repeat the toast just shown', async () => {
    await openLibrary();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    await tap('Random', 'Random');
    expect(getListedToastIds()[0]).toBe('t002');
  });

  it('is disabled when nothing matches', async () => {
    await openLibrary();
    await searchAndWait('pizza');
    expect(getControl('Random')).toBeDisabled();
  });
});

describe('a card', () => {
  it.each([
    ['en', 'Copy'],
    ['zh', '复制'],
  ])('copies the text in %s when that is on screen', async (language, label) => {
    const { clipboard } = await openLibrary(language);
    await tapOnToast('t001', label);
    expect(clipboard.text).toBe(getEntry('toasts', language, 't001').text);
  });

  it('reports a failed copy', async () => {
    const { clipboard } = await openLibrary();
    clipboard.writeText = () => Promise.reject(new Error('Unavailable'));
    await tapOnToast('t001', 'Copy');
    expect(screen.getByText(/^Could not copy/)).toBeOnTheScreen();
  });

  it('re-renders one heart, and neither the list nor another card, when favourited', async () => {
    await openLibrary();
    const renderList = jest.spyOn(toasts, 'filterToasts');
    const renderIconButton = jest.spyOn(iconButton, 'IconButton');
    await tapOnToast('t002', 'Add to favourites');

    expect(renderList).not.toHaveBeenCalled();
    expect(renderIconButton).toHaveBeenCalledTimes(1);
  });

  it('removes the favourite on a second tap of the heart', async () => {
    const services = await openLibrary();
    await tapOnToast('t001', 'Add to favourites');
    await tapOnToast('t001', 'Remove from favourites');
    expect(readRecord(services, 'favorites')).toEqual([]);
  });
});
