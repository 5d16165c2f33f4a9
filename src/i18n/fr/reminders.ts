import type { reminders as englishMessages } from '../en/reminders';

export const reminders: typeof englishMessages = {};
