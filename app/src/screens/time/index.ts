export { formatTimes } from './describe';
export { StoredEntrySheet } from './entry/StoredEntrySheet';
export { WeekStepSheet } from './week/WeekStepSheet';
export { formatWeek } from './weeks';
