import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { SceneComparison } from '@/components/scenes/SceneComparison';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleCard } from '@/components/ui/TitleCard';
import { useCollection, useEntry } from '@/hooks/useContent';
import { SPACING } from '@/styles/tokens';
import type { ScreenProps } from '@/types/navigation';

export function ScenesScreen({ route }: ScreenProps<'Scenes'>) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [sceneId, setSceneId] = useState(route.params?.entryId ?? 'business');
  const scenes = useCollection('sceneGuides');
  const scene = useEntry('sceneGuides', useDeferredValue(sceneId));

  function selectScene(nextSceneId: string) {
    setSceneId(nextSceneId);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen title={t('scenes.title')}>
      <ChipRow
        options={scenes.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={sceneId}
        onSelect={selectScene}
      />
      <ScrollBody ref={scrollRef} contentStyle={styles.content}>
        <TitleCard glyph={scene.glyph} title={scene.name} subtitle={scene.summary} />
        <SectionTitle>{t('scenes.seating')}</SectionTitle>
        <Card>
          <AppText>{scene.seating}</AppText>
        </Card>
        <SectionTitle>{t('scenes.drinking')}</SectionTitle>
        <Card>
          <BulletList items={scene.drinking} />
        </Card>
        <SectionTitle>{t('scenes.comparison')}</SectionTitle>
        <Deferred>
          <SceneComparison selectedSceneId={scene.id} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
