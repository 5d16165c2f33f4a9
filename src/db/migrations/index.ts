import { INITIAL_SCHEMA } from './001-initialSchema';

/** The script at index N takes `user_version` from N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
