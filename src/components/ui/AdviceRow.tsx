import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Advice } from '@/types/content';

import { TaggedRow } from './TaggedRow';

/** A green "Do" line or a red "Avoid" line. */
export function AdviceRow({ kind, text }: Advice) {
  const { t } = useTranslation();
  return (
    <TaggedRow
      tone={kind === 'do' ? 'success' : 'danger'}
      tag={t(`advice.${kind}`)}
      text={text}
      isStacked={useIsLargeText()}
    />
  );
}
