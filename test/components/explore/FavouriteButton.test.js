import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';

import { FavouriteButton } from '../../../app/components/explore/FavouriteButton';
import { useExploreListings } from '../../../app/hooks/explore';
import { createListingCard } from '../../support/buyerFixtures';
import { renderScreen } from '../../support/renderScreen';
import { createErrorBody, createPage, createUser, server } from '../../support/server';

/** Shows one mounted button for either of two listings, as a recycled card does. */
function RecycledButton() {
  const listings = useExploreListings({}).data;
  const [index, setIndex] = useState(0);
  return (
    <>
      {listings && <FavouriteButton listing={listings[index]} />}
      <Button title="Recycle" onPress={() => setIndex(1 - index)} />
    </>
  );
}

test('a save that fails after its button is recycled reverts its own listing', async () => {
  const otherCard = createListingCard({ id: 'listing-2', title: 'Kia Rio 2019' });
  server.onGet('/listings').reply(200, createPage([createListingCard(), otherCard]));
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.onPut('/me/favourites/listing-1').reply(() => response);
  await renderScreen(RecycledButton, { user: createUser() });
  fireEvent.press(await screen.findByRole('button', { name: /^Guardar Nissan/ }));
  await screen.findByRole('button', { name: /^Quitar Nissan/ });

  fireEvent.press(screen.getByRole('button', { name: /recycle/i }));
  await act(async () => sendResponse([503, createErrorBody('service_unavailable')]));
  await screen.findByText(/Trato no está disponible/);
  fireEvent.press(screen.getByRole('button', { name: /recycle/i }));

  expect(await screen.findByRole('button', { name: /^Guardar Nissan/ })).toBeOnTheScreen();
});
