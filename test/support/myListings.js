import { useImperativeHandle, useEffect } from 'react';

export const PRICE_GUIDE = {
  sources: [{ source: 'Fasecolda', median_price: 80_000_000, updated_at: '2026-05-01' }],
  factors: {
    median_price: 80_000_000,
    owner_factor: 1,
    accident_factor: 1,
    km_factor: 0.97,
    excess_km: 30_000,
  },
  prices: { fast: 71_400_000, balanced: 77_600_000, patient: 82_300_000 },
  suspicious_below_price: 54_320_000,
};

/** A response of GET /me/listings/:id, which also has every field of a row of GET /me/listings. */
export function createOwnListing(fields = {}) {
  return {
    id: 'listing-1',
    title: 'Nissan Kicks 2021',
    status: 'active',
    vehicle_type: 'car',
    plate: 'JKL427',
    make_id: 1,
    make_name: 'Nissan',
    model_id: 11,
    model_name: 'Kicks',
    year: 2021,
    km: 48_300,
    owner_count: 1,
    accident_count: 0,
    fuel: 'gasoline',
    transmission: 'automatic',
    city: { id: 1, name: 'Medellín', department: 'Antioquia' },
    description: '',
    thumbnail_url: 'https://api.test/1.webp',
    photos: [{ id: 'photo-1', thumbnail_url: 'https://api.test/1.webp' }],
    asking_price: 74_500_000,
    price_band: 'balanced',
    published_at: '2026-06-01T10:00:00-05:00',
    days_live: 4,
    bid_count: 0,
    top_bid_amount: 0,
    unanswered_question_count: 0,
    dealer_offers_available: false,
    dealer_offers_enabled: false,
    dealer_offer_count: 0,
    is_in_showroom: false,
    consignment_status: null,
    introduction_id: null,
    introduction_status: null,
    takedown_reason: '',
    has_lien: null,
    has_unpaid_fines: null,
    has_unpaid_taxes: null,
    soat_expires_on: null,
    roadworthiness_expires_on: null,
    ...fields,
  };
}

function FakeCameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }) }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}

/** A photo adapter whose user denies `deniedSources` when asked, and picks `galleryUris`. */
export function createFakePhotos({ deniedSources = [], galleryUris = ['file:///a.heic'] } = {}) {
  const requestedSources = new Set();
  return {
    CameraView: FakeCameraView,
    isAccessDenied: async (source) =>
      requestedSources.has(source) && deniedSources.includes(source),
    async requestAccess(source) {
      requestedSources.add(source);
      return !deniedSources.includes(source);
    },
    openSettings: jest.fn(),
    pickImages: async () => galleryUris,
    prepareUpload: async (uri) => uri,
  };
}
