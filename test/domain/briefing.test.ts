import { getCollection, getEntry } from '@/content/collections';
import { buildBriefing } from '@/domain/briefing';

const HEADCOUNTS = [6, 7, 8, 9, 10, 11, 12, 13, 14];

describe.each(['zh', 'en'])('every combination of choices in %s', (language) => {
  const combinations = getCollection('briefings', language).flatMap((occasion) =>
    occasion.roles.flatMap(({ id: roleId }) =>
      HEADCOUNTS.flatMap((headcount) =>
        [false, true].map((isDrinking) => {
          const choices = { sceneId: occasion.id, roleId, headcount, isDrinking };
          return { choices, occasion, ...buildBriefing(occasion, choices) };
        }),
      ),
    ),
  );

  function findFailures(isValid) {
    return combinations
      .filter((combination) => !isValid(combination))
      .map(({ choices }) => choices);
  }

  it('has no empty section', () => {
    const hasAllSections = ({ occasion, role, moments }) => {
      const toasts = role.toastIds.map((id) => getEntry('toasts', language, id).text);
      const texts = [occasion.seatingNote, role.teaLine, ...toasts, ...role.avoid];
      return moments.length >= 3 && [...texts, ...moments.flatMap(Object.values)].every(Boolean);
    };
    expect(findFailures(hasAllSections)).toEqual([]);
  });

  it('gives the reader one occupied chair, or a sentence on how to choose one', () => {
    const hasSeatOrAdvice = ({ role, seats, readerSeatIndex }) =>
      role.seat === null
        ? readerSeatIndex === null && role.seatAdvice !== ''
        : ![undefined, 'empty'].includes(seats[readerSeatIndex]);
    expect(findFailures(hasSeatOrAdvice)).toEqual([]);
  });

  it("never shows the host's junior in a guest's seat", () => {
    const isSeatedWithHosts = ({ role, seats, readerSeatIndex }) =>
      role.seat !== 'junior' || !seats[readerSeatIndex].endsWith('guest');
    expect(findFailures(isSeatedWithHosts)).toEqual([]);
  });

  it("shows no drinker's advice to a reader who is not drinking", () => {
    const assumesNoAlcohol = ({ choices, role, moments }) =>
      choices.isDrinking || moments.every(({ text }, index) => text === role.moments[index].text);
    expect(findFailures(assumesNoAlcohol)).toEqual([]);
  });

  it('is alcohol-free at the thank-the-teacher banquet', () => {
    const isAlcoholFree = ({ occasion, isDrinking }) => occasion.id !== 'teacher' || !isDrinking;
    expect(findFailures(isAlcoholFree)).toEqual([]);
  });
});
