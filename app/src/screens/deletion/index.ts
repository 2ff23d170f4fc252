export { ComingDeletion } from './ComingDeletion';
export { DeletionSheet } from './DeletionSheet';
export { OpenDeletions } from './OpenDeletions';
