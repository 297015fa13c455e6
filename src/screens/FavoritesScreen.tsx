import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useRecords } from '@/contexts/RecordsContext';
import { useServices } from '@/contexts/ServicesContext';
import { addFavorites, removeFavorite } from '@/domain/favorites';
import { useBackup, type BackupReport } from '@/hooks/useBackup';
import { useFavorites } from '@/hooks/useFavorites';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';
import type { Favorite } from '@/types/records';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const store = useRecords().favorites;
  const favorites = useFavorites();
  const [report, setReport] = useState<BackupReport>();
  const { exportBackup, importBackup } = useBackup((nextReport) => {
    setReport(nextReport);
    screenReader.announce([nextReport.title, nextReport.text].join(' '));
  });
  const removal = useUndoableRemoval<Favorite>(
    useCallback(
      ({ toastId }) => {
        setReport(undefined);
        store.update((all) => removeFavorite(all, toastId));
      },
      [store],
    ),
    useCallback(
      ({ toastId, savedAt }) => store.update((all) => addFavorites(all, [toastId], savedAt)),
      [store],
    ),
  );

  function renderHeader() {
    if (report) return <Notice {...report} />;
    if (favorites.length === 0) return null;
    return (
      <AppText variant="caption" color="textSecondary">
        {t('favorites.count', { count: favorites.length })}
      </AppText>
    );
  }

  return (
    <Screen
      title={t('favorites.title')}
      footer={
        <ButtonRow>
          <Button
            label={t('backup.export')}
            disabled={favorites.length === 0}
            onPress={exportBackup}
          />
          <Button variant="outline" label={t('backup.import')} onPress={importBackup} />
        </ButtonRow>
      }
    >
      <ListBody
        scrollResetKey={report}
        data={favorites}
        keyExtractor={({ toastId }) => toastId}
        renderItem={({ item }) => <FavoriteRow favorite={item} removal={removal} />}
        ListHeaderComponent={renderHeader()}
        ListEmptyComponent={
          <EmptyState
            glyph={GLYPHS.favorites}
            title={t('favorites.empty')}
            hint={t('favorites.emptyHint')}
          >
            <Button
              label={t('favorites.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Toasts' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
