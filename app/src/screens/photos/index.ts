export { fetchPicture, usePicture } from '../../services/photos/pictures';
export { InstructionPhotosField, PhotosField, saveWithPhotos, viewDrafts, withPicked } from './drafts';
export { KeepingSheet } from './KeepingSheet';
export { PhotoStrip, useViewed } from './PhotoStrip';
export type { Viewed } from './PhotoViewer';
export { AddPhotoButton, MAX_PICKED, PhotoButtons } from './picking';
export { Thumbnail } from './Thumbnail';
