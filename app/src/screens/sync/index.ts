export { reasonOf } from './describeWrite';
export { UnsentList } from './UnsentList';
export { FixButton } from './WriteButton';
