import { route } from '../route.ts';
import { MAX_PHOTO_BYTES } from './limits.ts';
import { photo, photoList, photoPlace, photoQuery, photoSettings, photoSettingsChanges } from './schemas.ts';

const forAnyone = { module: 'tasks', events: ['task.updated'] } as const;
const forManagers = { ...forAnyone, role: 'manager' } as const;
const forOwners = { module: 'tasks', role: 'owner', events: ['org.changed'] } as const;
const consumes = { type: 'image/jpeg', maxBytes: MAX_PHOTO_BYTES };

export const photoRoutes = {
  list: route({
    ...forAnyone,
    id: 'listTaskPhotos',
    method: 'GET',
    path: '/orgs/:org/tasks/:id/photos',
    summary: 'List a task’s photos, with those of its series’ instructions',
    response: photoList,
  }),
  add: route({
    ...forAnyone,
    id: 'addTaskPhoto',
    method: 'PUT',
    path: '/orgs/:org/tasks/:id/photos/:photoId',
    summary: 'Add a photo, under an id that the client chooses. A repeat stores nothing. The version stays',
    queued: true,
    query: photoPlace,
    consumes,
    response: photo,
  }),
  read: route({
    module: 'tasks',
    id: 'readTaskPhoto',
    method: 'GET',
    path: '/orgs/:org/tasks/:id/photos/:photoId',
    summary: 'Download any photo that the task lists. It never changes',
    query: photoQuery,
    produces: 'image/jpeg',
  }),
  remove: route({
    ...forAnyone,
    id: 'removeTaskPhoto',
    method: 'DELETE',
    path: '/orgs/:org/tasks/:id/photos/:photoId',
    summary: 'Remove a photo for good. One that is already gone is no error',
    queued: true,
  }),
};

export const seriesPhotoRoutes = {
  list: route({
    ...forManagers,
    id: 'listSeriesPhotos',
    method: 'GET',
    path: '/orgs/:org/task-series/:id/photos',
    summary: 'List the photos of a repeating task’s instructions',
    response: photoList,
  }),
  add: route({
    ...forManagers,
    id: 'addSeriesPhoto',
    method: 'PUT',
    path: '/orgs/:org/task-series/:id/photos/:photoId',
    summary: 'Add a photo to a repeating task’s instructions. All its rounds show it',
    queued: true,
    consumes,
    response: photo,
  }),
  read: route({
    module: 'tasks',
    role: 'manager',
    id: 'readSeriesPhoto',
    method: 'GET',
    path: '/orgs/:org/task-series/:id/photos/:photoId',
    summary: 'Download a photo of a repeating task’s instructions',
    query: photoQuery,
    produces: 'image/jpeg',
  }),
  remove: route({
    ...forManagers,
    id: 'removeSeriesPhoto',
    method: 'DELETE',
    path: '/orgs/:org/task-series/:id/photos/:photoId',
    summary: 'Remove a photo from a repeating task’s instructions, and so from all its rounds',
    queued: true,
  }),
};

export const photoSettingsRoutes = {
  read: route({
    ...forOwners,
    id: 'readPhotoSettings',
    method: 'GET',
    path: '/orgs/:org/photo-settings',
    summary: 'Read how long photos are kept, and how much room they take',
    response: photoSettings,
  }),
  change: route({
    ...forOwners,
    id: 'changePhotoSettings',
    method: 'PATCH',
    path: '/orgs/:org/photo-settings',
    summary: 'Set how long photos are kept. Nothing is deleted until a day after a change',
    body: photoSettingsChanges,
    response: photoSettings,
  }),
};
