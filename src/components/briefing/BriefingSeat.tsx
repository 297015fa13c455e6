import { useTranslation } from 'react-i18next';

import { RoundTable } from '@/components/seating/RoundTable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLanguage } from '@/contexts/LanguageContext';
import type { Briefing } from '@/domain/briefing';

import { SeatLegend } from './SeatLegend';

interface BriefingSeatProps {
  briefing: Briefing;
  seatingNote: string;
}

/** The table with the reader's seat marked, and how to find or choose that seat. */
export function BriefingSeat({ briefing, seatingNote }: BriefingSeatProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { seats, readerSeatIndex, role } = briefing;
  const marks =
    readerSeatIndex === null ? [] : [{ seatIndex: readerSeatIndex, tag: t('briefing.you') }];

  return (
    <>
      <RoundTable seats={seats} marks={marks} />
      {language === 'en' && <SeatLegend seats={seats} />}
      <Card isAccent>
        <AppText role="heading" variant="subtitle">
          {t(readerSeatIndex === null ? 'briefing.chooseSeat' : 'briefing.yourSeat')}
        </AppText>
        <AppText>{role.seatAdvice}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('briefing.hostFirst', { seatingNote })}
        </AppText>
      </Card>
    </>
  );
}
