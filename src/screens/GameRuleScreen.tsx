import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GameScreen } from '@/components/games/GameScreen';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BrushText } from '@/components/ui/BrushText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleCard } from '@/components/ui/TitleCard';
import { useEntry } from '@/hooks/useContent';
import { getNumeralGlyph } from '@/styles/glyphs';
import type { ScreenProps } from '@/types/navigation';

export function GameRuleScreen({ route }: ScreenProps<'GameRule'>) {
  const { t } = useTranslation();
  const game = useEntry('gameRules', route.params.entryId);

  return (
    <GameScreen title={t('traditionalGames.title')}>
      <ScrollBody>
        <TitleCard glyph={game.glyph} title={game.name} subtitle={game.summary} />
        <SectionTitle>{t('games.rules')}</SectionTitle>
        <Card>
          <Row>
            <Badge>{game.players}</Badge>
          </Row>
          <BulletList items={game.rules.split('\n')} />
        </Card>
        <SectionTitle>{t('traditionalGames.example')}</SectionTitle>
        <DividedList>
          {game.example.map((step, index) => (
            <Row key={step} accessible>
              <BrushText size={20} color="danger">
                {getNumeralGlyph(index + 1)}
              </BrushText>
              <AppText style={styles.step}>{step}</AppText>
            </Row>
          ))}
        </DividedList>
      </ScrollBody>
    </GameScreen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
