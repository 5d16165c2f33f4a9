import type { practice as englishMessages } from '../en/practice';

export const practice: typeof englishMessages = {};
