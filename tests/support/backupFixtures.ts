import { buildSampleJournal } from '@dev/sampleData/sampleJournal';

import { TEST_LOCAL_DATE } from './builders';

export const SAMPLE_JOURNAL = buildSampleJournal({ language: 'en', today: TEST_LOCAL_DATE });
export const IMPORT_OPTIONS = { today: TEST_LOCAL_DATE, hasReminderPermission: true };
