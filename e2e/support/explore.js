import { callApi } from './api';
import { openApp } from './app';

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

/** Opens Explore with an empty cache. Returns the API paths requested before its first card. */
export async function openExploreCold(page, session) {
  const requestedPaths = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') requestedPaths.push(new URL(request.url()).pathname);
  });
  await openApp(page, { session });
  await page.waitForFunction(() => document.querySelector('[aria-label$=" en favoritos"]'));
  return [...requestedPaths];
}
