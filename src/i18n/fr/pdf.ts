import type { pdf as englishMessages } from '../en/pdf';

export const pdf: typeof englishMessages = {};
