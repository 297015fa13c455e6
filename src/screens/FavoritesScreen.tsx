import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useBackup, type BackupReport } from '@/hooks/useBackup';
import { useFavorites } from '@/hooks/useFavorites';
import { GLYPHS } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const favorites = useFavorites();
  const [report, setReport] = useState<BackupReport>();
  const { exportBackup, importBackup } = useBackup((nextReport) => {
    setReport(nextReport);
    screenReader.announce([nextReport.title, nextReport.text].join(' '));
  });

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
        renderItem={({ item }) => <FavoriteRow {...item} />}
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
