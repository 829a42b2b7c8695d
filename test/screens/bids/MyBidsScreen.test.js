import { screen } from '@testing-library/react-native';

import { MyBidsScreen } from '../../../app/screens/bids/MyBidsScreen';
import { pressButton } from '../../support/actions';
import { createOwnBid } from '../../support/buyerFixtures';
import { renderScreen } from '../../support/renderScreen';
import { createPage, createUser, server } from '../../support/server';

function renderMyBids(bid) {
  server.onGet('/me/bids').reply(200, createPage([bid]));
  return renderScreen(MyBidsScreen, { user: createUser() });
}

test('bidding again suggests a raise over the top bid', async () => {
  await renderMyBids(createOwnBid());

  await pressButton('Ofertar de nuevo');

  expect(screen.getByLabelText('Valor de tu oferta')).toHaveDisplayValue('$ 30.500.000');
});

test('a bid is withdrawn after a confirmation', async () => {
  server.onPost('/bids/bid-1/withdraw').reply(200, createOwnBid({ status: 'withdrawn' }));
  await renderMyBids(createOwnBid());

  await pressButton('Retirar');
  await pressButton('Retirar oferta');

  expect(await screen.findByText('Retiramos tu oferta.')).toBeOnTheScreen();
});

test('an accepted bid opens its introduction', async () => {
  const { navigate } = await renderMyBids(
    createOwnBid({ status: 'accepted', introduction_id: 'introduction-1' }),
  );

  await pressButton('Ver el trato');

  expect(navigate).toHaveBeenCalledWith('Introduction', { introductionId: 'introduction-1' });
});
