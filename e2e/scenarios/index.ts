import { GAME_SCENARIOS } from './games';
import { HANDBOOK_SCENARIOS } from './handbook';
import { HELP_SCENARIOS } from './help';
import { QUIZ_SCENARIOS } from './quiz';
import { TOAST_SCENARIOS } from './toasts';

/** Every screen and state. The screenshots and the layout tests both walk this list. */
export const SCENARIOS = [
  ...HANDBOOK_SCENARIOS,
  ...TOAST_SCENARIOS,
  ...QUIZ_SCENARIOS,
  ...GAME_SCENARIOS,
  ...HELP_SCENARIOS,
];
