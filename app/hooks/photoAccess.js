import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/DeviceContext';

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
