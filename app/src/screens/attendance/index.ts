export { formatTimes } from './describe';
export { RecordChips } from './RecordChips';
