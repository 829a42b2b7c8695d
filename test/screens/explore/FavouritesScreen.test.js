import { fireEvent, screen } from '@testing-library/react-native';

import { FavouritesScreen } from '../../../app/screens/explore/FavouritesScreen';
import { createListingCard } from '../../support/buyerFixtures';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, server } from '../../support/server';

const REMOVE_LABEL = 'Quitar Nissan Kicks 2021 de favoritos';

test('a sold favourite is marked', async () => {
  server.onGet('/me/favourites').reply(200, createPage([createListingCard({ status: 'sold' })]));

  await renderScreen(FavouritesScreen, { user: createUser() });

  expect(await screen.findByText('Vendido')).toBeOnTheScreen();
});

test('removing the last favourite shows the empty state', async () => {
  const favourite = createListingCard({ is_favourite: true });
  server.onGet('/me/favourites').replyOnce(200, createPage([favourite]));
  server.onGet('/me/favourites').replyOnce(200, createPage([]));
  server.onDelete('/me/favourites/listing-1').reply(204);
  await renderScreen(FavouritesScreen, { user: createUser() });

  fireEvent.press(await screen.findByRole('button', { name: REMOVE_LABEL }));

  expect(await screen.findByText('Guarda los que te gusten')).toBeOnTheScreen();
});
