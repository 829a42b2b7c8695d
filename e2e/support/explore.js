import { callApi } from './api';

/** Returns the oldest active listing that matches, which is a seeded one. */
export async function findListingCard(isMatch) {
  let url = '/listings?ordering=published_at';
  while (url) {
    const { next, results } = await callApi('GET', url);
    const card = results.find(isMatch);
    if (card) return card;
    url = next?.slice(next.indexOf('/listings'));
  }
  throw new Error(`No active listing matches ${isMatch}.`);
}

export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}
