import type { ComponentProps } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';

import { ForFunNotice } from './ForFunNotice';

interface GameScreenProps extends ComponentProps<typeof Screen> {
  /** The keyboard covers the footer, so there is none, and `children` must hold `ForFunNotice`. */
  hasKeyboard?: boolean;
}

/** The frame of every game screen: it pins `ForFunNotice` and keeps the display awake. */
export function GameScreen({ footer, hasKeyboard, ...screenProps }: GameScreenProps) {
  useKeepAwakeWhileFocused();
  const footerWithNotice = (
    <>
      {footer}
      <ForFunNotice />
    </>
  );
  return <Screen {...screenProps} footer={hasKeyboard ? undefined : footerWithNotice} />;
}
