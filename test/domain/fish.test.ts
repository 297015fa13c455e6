import * as fc from 'fast-check';

import { getNearestSeatIndex, getPointAngle, getSeatAngle, getTailSeatIndex } from '@/domain/fish';

import { assertProperty } from '../helpers/property';

const seatIndex = fc.integer({ min: 0, max: 7 });
const angle = fc.double({ min: -2000, max: 2000, noNaN: true });

it.each([
  [2, 6],
  [7, 3],
])('with the head at seat %i points the tail at seat %i', (headIndex, expectedIndex) => {
  expect(getTailSeatIndex(headIndex)).toBe(expectedIndex);
});

it.each([
  [22, 0],
  [23, 1],
  [-23, 7],
  [350, 0],
  [-810, 6],
])('at %i° is nearest to seat %i', (degrees, expectedIndex) => {
  expect(getNearestSeatIndex(degrees)).toBe(expectedIndex);
});

it('measures a point to the right of the centre as 90°', () => {
  expect(getPointAngle(10, 0)).toBe(90);
});

it("snaps exactly to the seat's angle from any angle", () => {
  assertProperty(
    fc.property(seatIndex, angle, (index, currentAngle) => {
      expect(Math.abs((getSeatAngle(index, currentAngle) - index * 45) % 360)).toBe(0);
    }),
  );
});

it('never turns by more than half a circle', () => {
  assertProperty(
    fc.property(seatIndex, angle, (index, currentAngle) => {
      expect(Math.abs(getSeatAngle(index, currentAngle) - currentAngle)).toBeLessThanOrEqual(180);
    }),
  );
});
