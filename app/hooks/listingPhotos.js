import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

import { useDevice } from '../context/DeviceContext';
import { isPhotoQueued, updatePhoto } from '../domain/listingPhotos';
import { uploadPhoto } from '../services/myListings';

/** Whether the "camera" or "gallery" is denied. It is read again when the app regains focus. */
export function usePhotoAccess(source) {
  const { photos: photoAdapter } = useDevice();
  const { data: isDenied = false, refetch } = useQuery({
    queryKey: ['photo-access', source],
    queryFn: () => photoAdapter.isAccessDenied(source),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestAccess() {
    const isGranted = await photoAdapter.requestAccess(source);
    await refetch();
    return isGranted;
  }

  async function openSettings() {
    await photoAdapter.openSettings();
    await refetch();
  }

  return { isDenied, requestAccess, openSettings };
}

/**
 * Uploads the form's queued photos one at a time, in order.
 * `changePhotos(transform)` replaces the photos with `transform(photos)`.
 */
export function usePhotoUploads({ control, getValues, setValue, clearErrors }) {
  const { photos: photoAdapter } = useDevice();
  const photos = useWatch({ control, name: 'photos' });
  const [progress, setProgress] = useState({ uri: null, fraction: 0 });
  const uploadingUri = photos.find(isPhotoQueued)?.uri;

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
    getProgress: (photo) => (photo.uri === progress.uri ? progress.fraction : 0),
  };
}
