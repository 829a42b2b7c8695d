import { applyLiveEvent } from '../../app/services/liveEvents';
import { createQueryClient } from '../../app/services/queryCache';

const EXPLORE_KEY = ['listings', 'explore'];
const BID_EVENT = { resource: 'listings', id: 'a', changes: { top_bid_amount: 5 } };

function createClientWithCards(cards) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(EXPLORE_KEY, { pages: [{ results: cards }], pageParams: [null] });
  return queryClient;
}

function getCards(queryClient) {
  return queryClient.getQueryData(EXPLORE_KEY).pages[0].results;
}

test('a bid updates its card', () => {
  const queryClient = createClientWithCards([{ id: 'a', top_bid_amount: 0 }]);

  applyLiveEvent(queryClient, BID_EVENT);

  expect(getCards(queryClient)[0].top_bid_amount).toBe(5);
});

test('a bid leaves the other cards identical', () => {
  const otherCard = { id: 'b', top_bid_amount: 0 };
  const queryClient = createClientWithCards([{ id: 'a', top_bid_amount: 0 }, otherCard]);

  applyLiveEvent(queryClient, BID_EVENT);

  expect(getCards(queryClient)[1]).toBe(otherCard);
});

test('a bid leaves an invalidated list invalidated', () => {
  const queryClient = createClientWithCards([{ id: 'a', top_bid_amount: 0 }]);
  queryClient.invalidateQueries();

  applyLiveEvent(queryClient, BID_EVENT);

  expect(queryClient.getQueryState(EXPLORE_KEY).isInvalidated).toBe(true);
});

test('an event with no changes invalidates its resource', () => {
  const queryClient = createClientWithCards([]);

  applyLiveEvent(queryClient, { resource: 'listings' });

  expect(queryClient.getQueryState(EXPLORE_KEY).isInvalidated).toBe(true);
});
