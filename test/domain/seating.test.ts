import {
  getOpenSeatLayout,
  getReaderSeatIndex,
  getSeatDirection,
  getSeatLayout,
} from '@/domain/seating';

const HEADCOUNTS = [6, 7, 8, 9, 10, 11, 12, 13, 14];

it('seats eight clockwise from the chief host', () => {
  expect(getSeatLayout(8)).toEqual([
    'chief-host',
    'deputy-guest',
    'fourth-host',
    'third-guest',
    'deputy-host',
    'fourth-guest',
    'third-host',
    'chief-guest',
  ]);
});

it('opens the two extra seats at a table of ten', () => {
  expect(getSeatLayout(10)).toEqual([
    'chief-host',
    'deputy-guest',
    'fourth-host',
    'open',
    'third-guest',
    'deputy-host',
    'fourth-guest',
    'open',
    'third-host',
    'chief-guest',
  ]);
});

it('has no third or fourth host at a table of six', () => {
  expect(getSeatLayout(6).filter((kind) => kind.endsWith('host'))).toEqual([
    'chief-host',
    'deputy-host',
  ]);
});

it.each(HEADCOUNTS)('puts the chief guest left of the chief host at a table of %i', (headcount) => {
  const seats = getSeatLayout(headcount);
  const seatIndex = seats.indexOf('chief-guest');

  expect(seatIndex).toBe(seats.length - 1);
  expect(getSeatDirection(seatIndex, seats.length).x).toBeLessThan(0);
});

it.each(HEADCOUNTS)('has one occupied chair per diner at a table of %i', (headcount) => {
  expect(getSeatLayout(headcount).filter((kind) => kind !== 'empty')).toHaveLength(headcount);
});

it.each([
  [7, 2],
  [9, 7],
  [11, 8],
  [13, 9],
])('at a table of %i leaves chair %i empty', (headcount, expectedIndex) => {
  expect(getSeatLayout(headcount).indexOf('empty')).toBe(expectedIndex);
});

it.each([
  [6, 4],
  [7, 6],
  [8, 2],
  [9, 3],
  [12, 4],
  [14, 5],
])("at a table of %i gives the host's junior seat %i", (headcount, expectedIndex) => {
  expect(getReaderSeatIndex('junior', headcount)).toBe(expectedIndex);
});

it("gives another guest the fourth guest's seat", () => {
  expect(getReaderSeatIndex('other-guest', 12)).toBe(7);
});

it('names only the seat of honour at an unranked table', () => {
  expect(getOpenSeatLayout(6)).toEqual(['honour', 'open', 'open', 'open', 'open', 'open']);
});
