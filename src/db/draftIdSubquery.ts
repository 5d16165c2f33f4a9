/**
 * Evaluates to the id of the `in_progress` reading, or NULL. `IS NOT` with it excludes the draft
 * without reading the `status` of every row.
 */
export const DRAFT_ID_SUBQUERY = `(SELECT id FROM readings WHERE status = 'in_progress')`;
