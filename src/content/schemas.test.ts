import { RUNE_IDS } from '@/domain/rune';

import aboutRunesJson from './aboutRunes.json';
import { INTERPRETATION_FILES } from './interpretations';
import decisionMaking from './practices/decision-making.json';
import runeStudy from './practices/rune-study.json';
import seasonReview from './practices/season-review.json';
import { RUNE_FILES } from './runes';
import fehu from './runes/fehu.json';
import {
  aboutRunesSchema,
  interpretationSchema,
  practiceSchema,
  runeSchema,
  spreadSchema,
} from './schemas';
import spreadsJson from './spreads.json';

describe('bundled files', () => {
  it.each(RUNE_IDS)('runes/%s.json matches runeSchema', (runeId) => {
    expect(runeSchema.safeParse(RUNE_FILES[runeId]).error).toBeUndefined();
  });

  it.each(RUNE_IDS)('interpretations/%s.json matches interpretationSchema', (runeId) => {
    const result = interpretationSchema.array().safeParse(INTERPRETATION_FILES[runeId]);

    expect(result.error).toBeUndefined();
  });

  it.each([runeStudy, decisionMaking, seasonReview])(
    'the practice $id matches practiceSchema',
    (practiceJson) => {
      expect(practiceSchema.safeParse(practiceJson).error).toBeUndefined();
    },
  );

  it('spreads.json matches spreadSchema', () => {
    expect(spreadSchema.array().safeParse(spreadsJson).error).toBeUndefined();
  });

  it('aboutRunes.json matches aboutRunesSchema', () => {
    expect(aboutRunesSchema.safeParse(aboutRunesJson).error).toBeUndefined();
  });
});

describe('runeSchema', () => {
  it.each([
    ['a missing translation', { names: { en: 'Fehu' } }],
    ['an empty translation', { names: { en: 'Fehu', fr: '' } }],
    ['an unknown key', { element: 'fire' }],
    ['a reconstructedName without an asterisk', { reconstructedName: 'fehu' }],
  ])('rejects %s', (_description, overrides) => {
    expect(runeSchema.safeParse({ ...fehu, ...overrides }).success).toBe(false);
  });
});
