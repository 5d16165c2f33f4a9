import type { backup as englishMessages } from '../en/backup';

export const backup: typeof englishMessages = {};
