import type { tags as englishMessages } from '../en/tags';

export const tags: typeof englishMessages = {};
