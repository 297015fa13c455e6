import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCollection } from '@/hooks/useContent';
import { useOpenEntry } from '@/hooks/useOpenEntry';

export const RegionList = memo(function RegionList() {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const regions = useCollection('regions');

  return (
    <>
      <SectionTitle>{t('seating.regions')}</SectionTitle>
      {regions.map(({ id, glyph, city, note }) => (
        <ActionRow
          key={id}
          glyph={glyph}
          title={city}
          subtitle={note}
          onPress={() => openEntry({ kind: 'region', id })}
        />
      ))}
    </>
  );
});
