/** The shapes of `src/types/content.ts`, with each collection's size limits. */
import { z } from 'zod';

import { CATEGORY_IDS } from '@/domain/toasts';

const text = z.string().regex(/^\S(.*\S)?$/s);
const createTextListSchema = (min: number) => z.array(text).min(min);
const createObjectSchema = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).strict();

const entry = createObjectSchema({ id: text, keywords: createTextListSchema(1) });
const illustratedEntry = entry.extend({ glyph: z.string().length(1) });
const sceneId = z.enum(['business', 'family', 'friends', 'wedding', 'teacher', 'reunion']);

const briefingRole = createObjectSchema({
  id: text,
  name: text,
  seat: z
    .enum(['chief-host', 'deputy-host', 'chief-guest', 'other-guest', 'junior', 'honour'])
    .nullable(),
  seatAdvice: text,
  moments: z.array(createObjectSchema({ when: text, text, drinkingText: text.optional() })),
  toastIds: createTextListSchema(3).max(3),
  avoid: createTextListSchema(3).max(3),
  teaLine: text,
});

export const CONTENT_SCHEMAS = {
  maxims: entry.extend({ order: z.number(), text, explain: text }).array().length(8),
  seatRoles: entry
    .extend({
      seatIndex: z.number(),
      side: z.enum(['host', 'guest']),
      badge: text,
      role: text,
      position: text,
      duties: createTextListSchema(1),
      taboos: createTextListSchema(1),
    })
    .array()
    .length(8),
  regions: illustratedEntry
    .extend({
      city: text,
      note: text,
      customs: createTextListSchema(1),
      dishes: createObjectSchema({ name: text, description: text }).array().min(1),
      tip: text,
    })
    .array()
    .length(16),
  acts: entry
    .extend({
      order: z.number(),
      title: text,
      summary: text,
      items: createObjectSchema({ kind: z.enum(['do', 'avoid']), text }).array(),
    })
    .array()
    .length(8),
  fishRules: illustratedEntry
    .extend({ kind: z.enum(['custom', 'part']), part: text, saying: text, rule: text })
    .array(),
  toasts: entry
    .extend({ category: z.enum(CATEGORY_IDS), text })
    .array()
    .length(60),
  sceneGuides: illustratedEntry
    .extend({
      id: sceneId,
      name: text,
      summary: text,
      seating: text,
      drinking: createTextListSchema(1),
      comparison: createObjectSchema({ topSeat: text, drinking: text }),
    })
    .array()
    .length(6),
  gameRules: illustratedEntry
    .extend({
      name: text,
      summary: text,
      players: text,
      rules: text,
      example: createTextListSchema(1).max(8),
    })
    .array()
    .length(8),
  questions: createObjectSchema({
    id: text,
    topic: z.enum(['seating', 'flow', 'manners', 'fish', 'occasions', 'regions', 'health']),
    isScenario: z.boolean(),
    stem: text,
    options: createTextListSchema(4).max(4),
    answerIndex: z.number().int().min(0).max(3),
    explanation: text,
    source: createObjectSchema({ kind: text, id: text }),
  })
    .array()
    .length(83),
  briefings: createObjectSchema({
    id: sceneId,
    layout: z.enum(['ranked', 'open']),
    isAlcoholFree: z.boolean(),
    seatingNote: text,
    roles: briefingRole.array().min(2).max(5),
  })
    .array()
    .length(6),
  declines: illustratedEntry
    .extend({ reason: text, lines: createTextListSchema(3).max(3), tip: text })
    .array()
    .length(7),
  waiterCards: illustratedEntry.extend({ title: text, line: text, tip: text }).array().length(5),
  situations: entry
    .extend({
      group: z.enum(['arriving', 'toasting', 'pressure', 'table', 'leaving']),
      title: text,
      advice: text,
      line: text,
    })
    .array()
    .min(24),
  glossary: entry.extend({ term: text, meaning: text }).array().min(40),
  safety: entry
    .extend({
      kind: z.enum(['sign', 'do', 'avoid', 'fact']),
      title: text,
      items: createTextListSchema(1),
    })
    .array(),
};
