import type { insights as englishMessages } from '../en/insights';

export const insights: typeof englishMessages = {};
