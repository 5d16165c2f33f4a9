import type { premium as englishMessages } from '../en/premium';

export const premium: typeof englishMessages = {};
