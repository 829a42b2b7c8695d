import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '../context/ToastContext';
import { fetchFavourites, setFavourite } from '../services/favourites';
import { patchCachedRow } from '../services/liveEvents';
import { usePagedQuery } from './api';

export function useFavourites() {
  return usePagedQuery({
    queryKey: ['favourites'],
    fetchFirstPage: fetchFavourites,
    meta: { persist: true },
  });
}

/** Returns `setIsFavourite(boolean)`, which updates every cached copy before the server answers. */
export function useSetFavourite(listingId) {
  const queryClient = useQueryClient();
  const toast = useToast();

  function patchListing(isFavourite) {
    for (const resource of ['listings', 'favourites']) {
      const changes = { is_favourite: isFavourite };
      patchCachedRow(queryClient, { resource, id: listingId, changes });
    }
  }

  return useMutation({
    // Quick taps on one heart reach the server in order.
    scope: { id: `favourite-${listingId}` },
    mutationFn: (isFavourite) => setFavourite({ listingId, isFavourite }),
    onMutate: patchListing,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ['favourites'] });
    },
    onError: (error, isFavourite) => {
      patchListing(!isFavourite);
      toast.showError(error);
    },
  }).mutate;
}
