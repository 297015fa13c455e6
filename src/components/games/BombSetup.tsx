import { useTranslation } from 'react-i18next';

import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stepper } from '@/components/ui/Stepper';
import { TitleCard } from '@/components/ui/TitleCard';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/domain/numberBomb';
import { GLYPHS } from '@/styles/glyphs';

interface BombSetupProps {
  playerCount: number;
  onPlayerCountChange: (playerCount: number) => void;
}

export function BombSetup({ playerCount, onPlayerCountChange }: BombSetupProps) {
  const { t } = useTranslation();
  return (
    <>
      <TitleCard
        glyph={GLYPHS.numberBomb}
        title={t('numberBomb.title')}
        subtitle={t('numberBomb.summary')}
      />
      <Card>
        <Stepper
          value={playerCount}
          min={MIN_PLAYER_COUNT}
          max={MAX_PLAYER_COUNT}
          formatValue={(total) => t('numberBomb.playerCount', { total })}
          onChange={onPlayerCountChange}
        />
      </Card>
      <SectionTitle>{t('games.rules')}</SectionTitle>
      <Card>
        <BulletList items={t('numberBomb.rules').split('\n')} />
      </Card>
    </>
  );
}
