import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useDevice } from '../context/DeviceContext';
import { isPhotoQueued, updatePhoto } from '../domain/listingPhotos';
import { uploadPhoto } from '../services/myListings';

/**
 * Uploads the form's queued photos one at a time, in order.
 * `changePhotos(transform)` replaces the photos with `transform(photos)`.
 */
export function usePhotoUploads({ control, getValues, setValue, clearErrors }) {
  const { photos: photoAdapter } = useDevice();
  const photos = useWatch({ control, name: 'photos' });
  const [progress, setProgress] = useState({ uri: null, fraction: 0 });
  const uploadingIndex = photos.findIndex(isPhotoQueued);
  const uploadingUri = photos[uploadingIndex]?.uri;

  function changePhotos(transform) {
    setValue('photos', transform(getValues('photos')));
    clearErrors('photos');
  }

  const uploadQueuedPhoto = useEffectEvent(async (uri, signal) => {
    const onProgress = (fraction) => setProgress({ uri, fraction });
    const changes = await photoAdapter
      .prepareUpload(uri)
      .then((file) => uploadPhoto(file, { signal, onProgress }))
      .then(
        (photo) => ({ id: photo.id, thumbnailUrl: photo.thumbnail_url, uploadedAt: Date.now() }),
        (error) => ({ errorCode: error.errors?.[0].code ?? 'invalid_image' }),
      );
    if (!signal.aborted) changePhotos((current) => updatePhoto(current, uri, changes));
  });

  useEffect(() => {
    if (!uploadingUri) return undefined;
    const controller = new AbortController();
    uploadQueuedPhoto(uploadingUri, controller.signal);
    return () => controller.abort();
  }, [uploadingUri]);

  return {
    photos,
    changePhotos,
    isUploading: Boolean(uploadingUri),
    uploadingIndex,
    isComplete: photos.every((photo) => photo.id),
    getProgress: (photo) => (photo.uri === progress.uri ? progress.fraction : 0),
  };
}
