import { useQuery } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import { getPlateVehicleType } from '../domain/plate';
import * as myListings from '../services/myListings';
import { useApiMutation, usePagedQuery } from './api';
import { useStoredValue } from './storedValue';

const CHANGED_RESOURCES = [
  'my-listings',
  'listings',
  'bids',
  'dealer-offers',
  'consignments',
  'introductions',
];

export function useMyListings() {
  return usePagedQuery({
    queryKey: ['my-listings', 'list'],
    fetchFirstPage: myListings.fetchMyListings,
    enabled: Boolean(useSession().user),
    meta: { persist: true, isPinned: true },
  });
}

export function useMyListing(listingId) {
  return useQuery({
    queryKey: ['my-listings', 'detail', listingId],
    queryFn: () => myListings.fetchMyListing(listingId),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}

/** Asks the server only once `plate` is well formed. */
export function usePlateAvailability(plate) {
  return useQuery({
    queryKey: ['my-listings', 'plate', plate],
    queryFn: () => myListings.fetchPlateAvailability(plate),
    enabled: getPlateVehicleType(plate) !== null,
    gcTime: 0,
  });
}

/** A new listing's form values and `step`, kept on the device until it is saved on the server. */
export function useUnfinishedListing() {
  return useStoredValue('unfinished-listing');
}

export function useSaveListing(listingId) {
  return useApiMutation(
    (body) => (listingId ? myListings.updateListing(listingId, body) : createListingOnce(body)),
    CHANGED_RESOURCES,
  );
}

/** A retry after a lost response resolves to the listing that the first request created. */
async function createListingOnce(body) {
  try {
    return await myListings.createListing(body);
  } catch (error) {
    if (error.code !== 'listing_exists') throw error;
    const { own_listing_id: listingId } = await myListings.fetchPlateAvailability(body.plate);
    return { id: listingId, isRepeated: true };
  }
}

export function useSetListingPaused() {
  return useApiMutation(myListings.setListingPaused, CHANGED_RESOURCES);
}

export function useDeleteListing() {
  return useApiMutation(myListings.deleteListing, CHANGED_RESOURCES);
}
