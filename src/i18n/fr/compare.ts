import type { compare as englishMessages } from '../en/compare';

export const compare: typeof englishMessages = {};
