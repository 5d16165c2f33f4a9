import { LANGUAGES, type Language } from '@/domain/language';
import { PRACTICE_IDS } from '@/domain/practice';
import { RUNE_IDS } from '@/domain/rune';
import { collectStrings } from '@tests/support/contentText';
import { findFrenchTypographyErrors } from '@tests/support/frenchTypography';

import { ABOUT_RUNES_PAGE } from './aboutRunesPage';
import { listInterpretations } from './interpretationCatalog';
import { getPractice } from './practiceCatalog';
import { listRunes } from './runeCatalog';
import { SPREADS } from './spreadCatalog';

const BUNDLED_CONTENT = [
  listRunes(),
  RUNE_IDS.map(listInterpretations),
  PRACTICE_IDS.map(getPractice),
  SPREADS,
  ABOUT_RUNES_PAGE,
];

const PREDICTION_PATTERNS: Record<Language, RegExp[]> = {
  en: [
    /\b(will|shall|won’t)\b|’ll\b/i,
    /\b(is|are) (going|sure|certain|bound) to\b/i,
    /\b(destiny|destined|fated|omens?|predicts?|foretells|your future)\b/i,
  ],
  fr: [
    /erez\b/i,
    /\b(aurez|verrez|saurez|pourrez|recevrez|obtiendrez|réussirez)\b/i,
    /\b(vous allez|sera|seront|viendra|arrivera)\b/i,
    /\b(destin|présages?|prédictions?|voyance|votre avenir)(?!\p{L})/iu,
  ],
};

/** Popular claims about runes that the historical evidence does not support. */
const FALSE_CLAIM_PATTERNS: Record<Language, RegExp[]> = {
  en: [
    /viking (alphabet|runes?|compass)/i,
    /\b(prehistoric|celtic|druid)/i,
    /\b(ancient|traditional) (meaning|method|name|practice|rune|spread|wisdom)/i,
    /\b(25|twenty-five) runes/i,
    /\b(means|meant) “?(dice cup|fate|victory|seed|protection)/i,
    /thor’s (rune|hammer)|rune of (thor|death)|death rune/i,
    /odin invented|birch goddess|birth rune/i,
    /yggdrasil|\buthark|vegvísir|zodiac/i,
  ],
  fr: [
    /(alphabet|runes?|boussole) (des )?viking/i,
    /\b(préhistorique|celt|druid)/i,
    /\b(sens|méthodes?|pratiques?|sagesse|tirages?) (ancestra|antique|millénaire|traditionnel)/i,
    /\b(25|vingt-cinq) runes/i,
    /\bsignifi(e|ait) («\s)?(gobelet|cornet|destin|victoire|graine|semence|protection)/i,
    /(rune|marteau) de thor|rune de (la )?mort/i,
    /odin (a inventé|inventa)|déesse du bouleau|rune de naissance/i,
    /yggdrasil|\buthark|vegvísir|zodiaque/i,
  ],
};

const GENDERED_FRENCH_PATTERNS = [
  /(êtes|étiez|soyez|sentez)(-vous)? (pas )?(prêt|seul|sûr|allé|arrivé|fatigué|perdu)/i,
  /\(e\)|·e/,
];

function findMatchingTexts(language: Language, patterns: RegExp[]) {
  return collectStrings(BUNDLED_CONTENT, language).filter((text) =>
    patterns.some((pattern) => pattern.test(text)),
  );
}

describe.each(LANGUAGES)('bundled texts in %s', (language) => {
  it('contain no wording that predicts', () => {
    expect(findMatchingTexts(language, PREDICTION_PATTERNS[language])).toEqual([]);
  });

  it('contain no known false claim', () => {
    expect(findMatchingTexts(language, FALSE_CLAIM_PATTERNS[language])).toEqual([]);
  });
});

describe('English texts', () => {
  it('contain no straight apostrophe or quotation mark', () => {
    expect(findMatchingTexts('en', [/['"]/])).toEqual([]);
  });
});

describe('French texts', () => {
  it('follow French typography', () => {
    expect(collectStrings(BUNDLED_CONTENT, 'fr').flatMap(findFrenchTypographyErrors)).toEqual([]);
  });

  it('contain no common form that agrees with the gender of the user', () => {
    expect(findMatchingTexts('fr', GENDERED_FRENCH_PATTERNS)).toEqual([]);
  });
});
