import type { review as englishMessages } from '../en/review';

export const review: typeof englishMessages = {};
