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

/**
 * Returns `setFavourite({ listingId, isFavourite })`, which updates every cached copy before the
 * server answers. `listingId` belongs to the call, since a recycled card changes its listing.
 */
export function useSetFavourite() {
  const queryClient = useQueryClient();
  const toast = useToast();

  function patchListing({ listingId, isFavourite }) {
    for (const resource of ['listings', 'favourites']) {
      const changes = { is_favourite: isFavourite };
      patchCachedRow(queryClient, { resource, id: listingId, changes });
    }
  }

  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'favourites' },
    mutationFn: (variables) => setFavourite(variables),
    onMutate: patchListing,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ['favourites'] });
    },
    onError: (error, { listingId, isFavourite }) => {
      patchListing({ listingId, isFavourite: !isFavourite });
      toast.showError(error);
    },
  }).mutate;
}
