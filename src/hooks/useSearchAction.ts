import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the header action that opens the handbook search. */
export function useSearchAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'search',
    label: t('search.title'),
    onPress: () => navigation.navigate('Search'),
  } as const;
}
