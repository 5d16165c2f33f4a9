import type { history as englishMessages } from '../en/history';

export const history: typeof englishMessages = {};
