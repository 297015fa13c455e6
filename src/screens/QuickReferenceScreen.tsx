import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaximRow } from '@/components/quickReference/MaximRow';
import { ShareImageTask } from '@/components/quickReference/ShareImageTask';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { useCollection } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

export function QuickReferenceScreen({ route }: ScreenProps<'QuickReference'>) {
  const { t } = useTranslation();
  const maxims = useCollection('maxims');
  const [isSharing, setIsSharing] = useState(false);

  return (
    <Screen
      title={t('quickReference.title')}
      footer={
        <Button
          variant="gold"
          icon="share-outline"
          label={t('quickReference.makeImage')}
          disabled={isSharing}
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <ScrollBody>
        <DividedList isPaper>
          {maxims.map((maxim) => (
            <ScrollTarget key={maxim.id} isActive={maxim.id === route.params?.entryId}>
              <MaximRow maxim={maxim} isHighlighted={maxim.id === route.params?.entryId} />
            </ScrollTarget>
          ))}
        </DividedList>
      </ScrollBody>
      {isSharing && <ShareImageTask onFinish={() => setIsSharing(false)} />}
    </Screen>
  );
}
