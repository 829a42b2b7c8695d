import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

import { linking } from '../../app/navigation/linking';

test('a listing link opens the listing above the tabs', () => {
  const { routes } = getStateFromPath('listings/listing-1', linking.config);

  expect(routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'ListingDetail', params: { listingId: 'listing-1' } },
  ]);
});

test('only the first navigator opens the launch URL', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('trato://listings/listing-1');

  const urls = [await linking.getInitialURL(), await linking.getInitialURL()];

  expect(urls).toEqual(['trato://listings/listing-1', null]);
});
