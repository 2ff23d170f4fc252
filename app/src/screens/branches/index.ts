export { BranchFilter } from './BranchFilter';
