import type { settings as englishMessages } from '../en/settings';

export const settings: typeof englishMessages = {};
