import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ToastBrowser } from '@/components/toasts/ToastBrowser';
import { Screen } from '@/components/ui/Screen';

export function ToastLibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      kind="tab"
      title={t('toasts.title')}
      action={{
        icon: 'heart-outline',
        label: t('favorites.title'),
        onPress: () => navigation.navigate('Favorites'),
      }}
    >
      <ToastBrowser />
    </Screen>
  );
}
