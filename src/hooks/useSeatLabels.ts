import { useTranslation } from 'react-i18next';

import { getEntry } from '@/content/collections';
import { useLanguage } from '@/contexts/LanguageContext';
import type { SeatKind } from '@/domain/seating';

export interface SeatLabels {
  /** The Chinese name, which a badge shows in both languages. */
  badge: string;
  /** The name in the interface language. */
  name: string;
  isHost: boolean;
}

export function useSeatLabels(): (kind: SeatKind) => SeatLabels {
  const { t } = useTranslation();
  const language = useLanguage();

  return (kind) => {
    if (kind === 'honour' || kind === 'open' || kind === 'empty') {
      return {
        badge: t(`seating.${kind}Seat.badge`),
        name: t(`seating.${kind}Seat.name`),
        isHost: kind === 'honour',
      };
    }
    const { badge, role, side } = getEntry('seatRoles', language, kind);
    return { badge, name: role, isHost: side === 'host' };
  };
}
