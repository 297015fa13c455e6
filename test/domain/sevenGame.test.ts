import { getExpectedAnswer, recordStreak } from '@/domain/sevenGame';

it.each([
  [6, 'say', 'say'],
  [7, 'pass', 'pass'],
  [14, 'pass', 'pass'],
  [17, 'pass', 'say'],
  [70, 'pass', 'pass'],
  [71, 'pass', 'say'],
])('answers %i with "%s" when open and "%s" when hidden', (number, open, hidden) => {
  expect(getExpectedAnswer(number, 'open')).toBe(open);
  expect(getExpectedAnswer(number, 'hidden')).toBe(hidden);
});

const record = { sevenBestOpen: 5, sevenBestHidden: 9 };

it("raises only the played variant's best", () => {
  expect(recordStreak(record, 'hidden', 12)).toEqual({ sevenBestOpen: 5, sevenBestHidden: 12 });
});

it('keeps the best after a shorter run', () => {
  expect(recordStreak(record, 'hidden', 8)).toBe(record);
});
