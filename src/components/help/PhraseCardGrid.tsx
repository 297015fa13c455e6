import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Grid } from '@/components/ui/Grid';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { SPACING } from '@/styles/tokens';

interface PhraseCardGridProps {
  kind: 'decline' | 'waiter';
  entries: { id: string; glyph: string; title: string }[];
}

/** Compact tiles, each of which opens a phrase card. */
export function PhraseCardGrid({ kind, entries }: PhraseCardGridProps) {
  const openEntry = useOpenEntry();
  return (
    <Grid columnCount={useIsLargeText() ? 1 : 2}>
      {entries.map(({ id, glyph, title }) => (
        <PressableCard
          key={id}
          label={title}
          onPress={() => openEntry({ kind, id })}
          style={styles.tile}
        >
          <GlyphTile glyph={glyph} size={38} tone={kind === 'decline' ? 'success' : 'tint'} />
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
        </PressableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1 },
});
