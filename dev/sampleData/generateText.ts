import { pickRandomItem, type RandomUint32Generator } from '@/domain/draw';
import type { Language } from '@/domain/language';

import phrases from './phrases.json';
import { pickBoolean, pickInteger } from './seededRandom';

/** Picking uniformly from this list makes short reflections common and long ones rare. */
const REFLECTION_PARAGRAPH_COUNTS = [1, 1, 1, 1, 1, 2, 2, 2, 3, 6];
const MAX_TAG_COUNT = 3;
const RARE_TAG_PROBABILITY = 0.1;

export function generateQuestion(
  language: Language,
  getRandomUint32: RandomUint32Generator,
): string {
  const { questionTemplates, topics } = phrases[language];
  const template = pickRandomItem(questionTemplates, getRandomUint32);
  return template.replace('{topic}', pickRandomItem(topics, getRandomUint32));
}

export function generateSentence(
  language: Language,
  getRandomUint32: RandomUint32Generator,
): string {
  const { sentenceStarts, sentenceEnds } = phrases[language];
  const start = pickRandomItem(sentenceStarts, getRandomUint32);
  return `${start} ${pickRandomItem(sentenceEnds, getRandomUint32)}`;
}

export function generateParagraph(
  language: Language,
  getRandomUint32: RandomUint32Generator,
): string {
  const length = pickInteger(2, 4, getRandomUint32);
  return Array.from({ length }, () => generateSentence(language, getRandomUint32)).join(' ');
}

export function generateReflection(
  language: Language,
  getRandomUint32: RandomUint32Generator,
): string {
  const length = pickRandomItem(REFLECTION_PARAGRAPH_COUNTS, getRandomUint32);
  return Array.from({ length }, () => generateParagraph(language, getRandomUint32)).join('\n\n');
}

export function generateTags(language: Language, getRandomUint32: RandomUint32Generator): string[] {
  const { commonTags, rareTags } = phrases[language];
  const labels = Array.from({ length: pickInteger(0, MAX_TAG_COUNT, getRandomUint32) }, () => {
    const isRare = pickBoolean(RARE_TAG_PROBABILITY, getRandomUint32);
    return pickRandomItem(isRare ? rareTags : commonTags, getRandomUint32);
  });
  return [...new Set(labels)];
}
