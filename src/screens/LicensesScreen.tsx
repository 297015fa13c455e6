import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';

import licenses from '../../assets/fonts/licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licenses')}>
      <ScrollBody>
        {licenses.map(({ title, fonts, paragraphs }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <DividedList isPaper>
              {fonts.map(({ name, copyright }) => (
                <View key={name} accessible>
                  <AppText variant="subtitle">{name}</AppText>
                  <AppText variant="footnote" color="textSecondary">
                    {copyright}
                  </AppText>
                </View>
              ))}
            </DividedList>
            <Card>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} variant="footnote">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
