import type { BriefingOccasion, BriefingRole } from '@/types/content';
import type { BriefingChoices } from '@/types/records';

import { getOpenSeatLayout, getReaderSeatIndex, getSeatLayout, type SeatKind } from './seating';

export interface Briefing {
  role: BriefingRole;
  /** Always `false` at an alcohol-free occasion. */
  isDrinking: boolean;
  seats: SeatKind[];
  /** `null` when the occasion has no fixed seat for the role. */
  readerSeatIndex: number | null;
  moments: { when: string; text: string }[];
}

/** Returns the role with `roleId`, or the occasion's first role when it has none. */
function resolveRole(occasion: BriefingOccasion, roleId: string): BriefingRole {
  const role = occasion.roles.find(({ id }) => id === roleId) ?? occasion.roles[0];
  if (!role) throw new Error(`Occasion "${occasion.id}" has no roles.`);
  return role;
}

export function buildBriefing(occasion: BriefingOccasion, choices: BriefingChoices): Briefing {
  const { headcount } = choices;
  const role = resolveRole(occasion, choices.roleId);
  const isDrinking = choices.isDrinking && !occasion.isAlcoholFree;
  const readerSeatIndex = role.seat && getReaderSeatIndex(role.seat, headcount);
  const layout =
    occasion.layout === 'ranked' ? getSeatLayout(headcount) : getOpenSeatLayout(headcount);
  // At a table of six the junior takes the fourth guest's chair, which is then not a guest's.
  const seats = layout.map((kind, index) =>
    role.seat === 'junior' && index === readerSeatIndex && kind === 'fourth-guest' ? 'open' : kind,
  );
  const moments = role.moments.map(({ when, text, drinkingText }) => ({
    when,
    text: isDrinking && drinkingText ? drinkingText : text,
  }));

  return { role, isDrinking, seats, readerSeatIndex, moments };
}
