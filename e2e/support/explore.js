import { callApi } from './api';

/** Returns every active listing, newest first. */
export async function fetchAllListingCards() {
  const cards = [];
  let url = '/listings';
  while (url) {
    const { next, results } = await callApi('GET', url);
    cards.push(...results);
    url = next?.slice(next.indexOf('/listings'));
  }
  return cards;
}

/** Returns the oldest active listing that matches, which is a seeded one. */
export async function findListingCard(isMatch) {
  const card = (await fetchAllListingCards()).findLast(isMatch);
  if (!card) throw new Error(`No active listing matches ${isMatch}.`);
  return card;
}

export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}
