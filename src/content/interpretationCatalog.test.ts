import { LANGUAGES } from '@/domain/language';
import { isReversible, RUNE_IDS, type Orientation, type RuneId } from '@/domain/rune';
import { POSITION_THEMES } from '@/domain/spread';
import { findDuplicates, findTextsOutsideWordRange, splitWords } from '@tests/support/contentText';

import { getInterpretation, listInterpretations } from './interpretationCatalog';
import { getRune } from './runeCatalog';
import { SPREADS } from './spreadCatalog';

const interpretations = RUNE_IDS.flatMap(listInterpretations);

function listThemes(runeId: RuneId, orientation: Orientation) {
  return listInterpretations(runeId)
    .filter((entry) => entry.runeId === runeId && entry.orientation === orientation)
    .map((entry) => entry.positionTheme);
}

function splitSentences(text: string) {
  return text.split(/(?<=[.?!](?:”|\u00a0»)?) /);
}

function getThreeWordPrefix(text: string) {
  const firstWords = splitWords(text).slice(0, 3).join(' ');
  return firstWords.toLowerCase().replace(/\p{P}/gu, '');
}

describe('interpretation coverage', () => {
  it('has 351 interpretations', () => {
    expect(interpretations).toHaveLength(351);
  });

  it.each(RUNE_IDS)('has one upright text of %s for each theme', (runeId) => {
    expect(listThemes(runeId, 'upright')).toEqual(POSITION_THEMES);
  });

  it.each(RUNE_IDS.filter(isReversible))('has one reversed text of %s for each theme', (runeId) => {
    expect(listThemes(runeId, 'reversed')).toEqual(POSITION_THEMES);
  });
});

describe.each(LANGUAGES)('interpretations in %s', (language) => {
  const texts = interpretations.map(({ text }) => text[language]);
  const prompts = interpretations.map(({ prompt }) => prompt[language]);

  it('keeps each text between 30 and 60 words', () => {
    expect(findTextsOutsideWordRange(texts, 30, 60)).toEqual([]);
  });

  it('repeats no text', () => {
    expect(findDuplicates(texts)).toEqual([]);
  });

  it('repeats no prompt', () => {
    expect(findDuplicates(prompts)).toEqual([]);
  });

  it('repeats no sentence', () => {
    expect(findDuplicates(texts.flatMap(splitSentences))).toEqual([]);
  });

  it('starts at most 3% of the texts with the same three words', () => {
    const prefixes = texts.map(getThreeWordPrefix);

    const frequentPrefixes = prefixes.filter((prefix) => {
      const prefixCount = prefixes.filter((other) => other === prefix).length;
      return prefixCount / prefixes.length > 0.03;
    });

    expect(frequentPrefixes).toEqual([]);
  });

  it('makes each prompt a single question', () => {
    expect(prompts.filter((prompt) => !/^[^.?!]+\?$/.test(prompt))).toEqual([]);
  });

  it('never refers to the question of a reading', () => {
    expect([...texts, ...prompts].filter((text) => /question/i.test(text))).toEqual([]);
  });
});

describe('getInterpretation', () => {
  it('returns the entry for the theme of an upright stone', () => {
    const { prompt } = getInterpretation({ runeId: 'fehu', reversed: false }, 'challenge');

    expect(prompt?.en).toBe('Which part of the upkeep have you left out of the picture?');
  });

  it('returns the entry for the theme of a reversed stone', () => {
    const { prompt } = getInterpretation({ runeId: 'fehu', reversed: true }, 'challenge');

    expect(prompt?.en).toBe('What are you guarding so closely that you no longer enjoy it?');
  });

  it('falls back to modernText with a null prompt when no candidate matches', () => {
    const candidates = listInterpretations('fehu').filter(
      ({ positionTheme }) => positionTheme !== 'challenge',
    );

    const result = getInterpretation({ runeId: 'fehu', reversed: false }, 'challenge', candidates);

    expect(result).toEqual({ text: getRune('fehu').modernText, prompt: null });
  });

  it.each(SPREADS)('needs no fallback for any stone in the spread $id', ({ positions }) => {
    const stones = [
      ...RUNE_IDS.map((runeId) => ({ runeId, reversed: false })),
      ...RUNE_IDS.filter(isReversible).map((runeId) => ({ runeId, reversed: true })),
    ];

    const stonesWithFallback = positions.flatMap(({ positionTheme }) =>
      stones.filter((stone) => getInterpretation(stone, positionTheme).prompt === null),
    );

    expect(stonesWithFallback).toEqual([]);
  });
});
