import type { ReaderSeat, SeatRoleId } from '@/types/content';

/** Seat count of the handbook's standard table. */
export const SEAT_COUNT = 8;
export const MIN_HEADCOUNT = 6;
export const MAX_HEADCOUNT = 14;

/** `honour` is the top seat of an unranked table; `open` has no role; `empty` has no diner. */
export type SeatKind = SeatRoleId | 'honour' | 'open' | 'empty';

function getChairCount(headcount: number): number {
  return headcount + (headcount % 2);
}

function getEmptyChairIndex(headcount: number): number {
  // Eight chairs have no open seat, so the most junior host's chair is the empty one.
  return headcount === 7 ? 2 : getChairCount(headcount) / 2 + 2;
}

function markEmptyChair(seats: SeatKind[], headcount: number): SeatKind[] {
  if (headcount % 2 === 0) return seats;
  const emptyIndex = getEmptyChairIndex(headcount);
  return seats.map((kind, index) => (index === emptyIndex ? 'empty' : kind));
}

/** Returns each chair's role by seat index: clockwise from the top, with the door at the bottom. */
export function getSeatLayout(headcount: number): SeatKind[] {
  const chairCount = getChairCount(headcount);
  const doorIndex = chairCount / 2;
  const seats = Array<SeatKind>(chairCount).fill('open');
  seats[0] = 'chief-host';
  seats[1] = 'deputy-guest';
  seats[chairCount - 1] = 'chief-guest';
  seats[doorIndex] = 'deputy-host';
  seats[doorIndex - 1] = 'third-guest';
  seats[doorIndex + 1] = 'fourth-guest';
  if (chairCount >= SEAT_COUNT) {
    const quarterIndex = Math.floor(chairCount / 4);
    seats[quarterIndex] = 'fourth-host';
    seats[chairCount - quarterIndex] = 'third-host';
  }
  return markEmptyChair(seats, headcount);
}

export const STANDARD_SEATS = getSeatLayout(SEAT_COUNT);

/** Returns the same chairs as `getSeatLayout`, for an occasion with no host and guest roles. */
export function getOpenSeatLayout(headcount: number): SeatKind[] {
  return getSeatLayout(headcount).map((kind) => {
    if (kind === 'chief-host') return 'honour';
    return kind === 'empty' ? 'empty' : 'open';
  });
}

function getJuniorSeatIndex(seats: SeatKind[], headcount: number): number {
  if (headcount === 6) return seats.indexOf('fourth-guest');
  if (headcount === 7) return seats.indexOf('third-host');
  if (headcount === 8) return seats.indexOf('fourth-host');
  return seats.length / 2 - 2;
}

export function getReaderSeatIndex(readerSeat: ReaderSeat, headcount: number): number {
  const seats = getSeatLayout(headcount);
  switch (readerSeat) {
    case 'junior':
      return getJuniorSeatIndex(seats, headcount);
    case 'other-guest':
      return seats.indexOf('fourth-guest');
    case 'honour':
      return 0;
    default:
      return seats.indexOf(readerSeat);
  }
}

/** Returns the seat's offset from the table's centre on a unit circle, with y pointing down. */
export function getSeatDirection(seatIndex: number, chairCount: number): { x: number; y: number } {
  const radians = (2 * Math.PI * seatIndex) / chairCount;
  return { x: Math.sin(radians), y: -Math.cos(radians) };
}
