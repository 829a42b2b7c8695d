import uniqBy from 'lodash/uniqBy';

/**
 * A photo of the vehicle form. It is queued until it has an `id` or an `errorCode`.
 * @typedef {object} FormPhoto
 * @property {string} uri The local file, or the URL of a photo that the listing already has.
 * @property {string} [id]
 * @property {string} [thumbnailUrl]
 * @property {number} [uploadedAt]
 * @property {string} [errorCode]
 */

export const MAX_PHOTO_COUNT = 10;

// The server deletes an unattached upload after 24 hours.
const UPLOAD_LIFETIME_MS = 23 * 60 * 60 * 1000;

export function isPhotoQueued(photo) {
  return !photo.id && !photo.errorCode;
}

export function addPhotos(photos, uris) {
  return uniqBy([...photos, ...uris.map((uri) => ({ uri }))], 'uri').slice(0, MAX_PHOTO_COUNT);
}

export function updatePhoto(photos, uri, changes) {
  return photos.map((photo) => (photo.uri === uri ? { ...photo, ...changes } : photo));
}

export function removePhoto(photos, uri) {
  return photos.filter((photo) => photo.uri !== uri);
}

export function movePhoto(photos, uri, index) {
  const otherPhotos = removePhoto(photos, uri);
  const movedPhoto = photos.find((photo) => photo.uri === uri);
  return [...otherPhotos.slice(0, index), movedPhoto, ...otherPhotos.slice(index)];
}

export function requeueFailedPhotos(photos) {
  return photos.map((photo) => (photo.errorCode ? { uri: photo.uri } : photo));
}

export function requeueExpiredPhotos(photos) {
  const cutoff = Date.now() - UPLOAD_LIFETIME_MS;
  return photos.map((photo) => (photo.uploadedAt < cutoff ? { uri: photo.uri } : photo));
}
