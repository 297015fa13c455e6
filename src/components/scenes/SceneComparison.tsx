import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useCollection } from '@/hooks/useContent';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/styles/tokens';
import type { SceneId } from '@/types/content';

const COLUMNS = ['topSeat', 'drinking'] as const;

/** A three-column table of all occasions. With large text each row stacks its labelled cells. */
export function SceneComparison({ selectedSceneId }: { selectedSceneId: SceneId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const scenes = useCollection('sceneGuides');
  const cellStyle = !isLargeText && styles.cell;

  return (
    <Card style={styles.table}>
      {!isLargeText && (
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          {(['occasion', ...COLUMNS] as const).map((column) => (
            <AppText key={column} variant="label" color="primary" style={styles.cell}>
              {t(`scenes.columns.${column}`)}
            </AppText>
          ))}
        </View>
      )}
      {scenes.map(({ id, name, comparison }) => {
        const formatCell = (column: (typeof COLUMNS)[number]) =>
          t('common.labelled', { label: t(`scenes.columns.${column}`), text: comparison[column] });
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={[name, ...COLUMNS.map(formatCell)].join('. ')}
            style={[
              styles.row,
              isLargeText && styles.stackedRow,
              id === selectedSceneId && styles.selectedRow,
            ]}
          >
            <AppText variant="label" color="accentText" style={cellStyle}>
              {name}
            </AppText>
            {COLUMNS.map((column) => (
              <AppText key={column} variant="caption" style={cellStyle}>
                {isLargeText ? formatCell(column) : comparison[column]}
              </AppText>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: 1, padding: 0, overflow: 'hidden', backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    columnGap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: colors.surface,
  },
  stackedRow: { flexDirection: 'column' },
  headerRow: { backgroundColor: colors.primaryTint },
  selectedRow: { backgroundColor: colors.accentSurface },
  cell: { flex: 1 },
}));
