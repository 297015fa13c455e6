import { useTranslation } from 'react-i18next';

import { SafetyTopicCard } from '@/components/help/SafetyTopicCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useCollection } from '@/hooks/useContent';
import type { ScreenProps } from '@/types/navigation';

const AMBULANCE_NUMBER = '120';

export function SafetyScreen({ route }: ScreenProps<'Safety'>) {
  const { t } = useTranslation();
  const { dialer } = useServices();
  const showSnackbar = useShowSnackbar();
  const topics = useCollection('safety');
  const targetTopicId = route.params?.entryId;

  function callAmbulance() {
    dialer
      .openDialer(AMBULANCE_NUMBER)
      .catch(() => showSnackbar({ text: t('safety.callError'), isError: true }));
  }

  return (
    <Screen
      title={t('safety.title')}
      footer={
        <Button
          variant="destructive"
          icon="call"
          label={t('safety.call')}
          onPress={callAmbulance}
        />
      }
    >
      <ScrollBody>
        {topics.map((topic) => (
          <ScrollTarget key={topic.id} isActive={topic.id === targetTopicId}>
            <SafetyTopicCard topic={topic} isAccent={topic.id === targetTopicId} />
          </ScrollTarget>
        ))}
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('safety.note')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
