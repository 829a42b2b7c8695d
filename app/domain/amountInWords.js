import writtenNumber from 'written-number';

/** Returns a lowercase amount such as "veintiún millones de pesos". */
export function formatPesosInWords(amount, language) {
  const words = writtenNumber(amount, { lang: language, noAnd: true });
  const currency = amount === 1 ? 'peso' : 'pesos';
  if (language !== 'es') return `${words} ${currency}`;

  // Every "uno" here precedes a noun, where Spanish shortens it; written-number does not.
  const shortenedWords = words.replace(/veintiuno/g, 'veintiún').replace(/\buno\b/g, 'un');
  const isWholeMillions = amount > 0 && amount % 1_000_000 === 0;
  return `${shortenedWords} ${isWholeMillions ? 'de ' : ''}${currency}`;
}
