export { DailyNoteField } from './DailyNoteField';
