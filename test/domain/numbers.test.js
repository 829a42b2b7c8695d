import { formatPesos } from '../../app/domain/money';
import { applyWholeNumberEdit, parseDecimal, parseWholeNumber } from '../../app/domain/numbers';

function typeCharacters(characters) {
  return [...characters].reduce(
    ({ text }, character) =>
      applyWholeNumberEdit({ previousText: text, nextText: text + character, format: formatPesos }),
    { text: '' },
  );
}

const SPELLINGS = [
  '45000000',
  '45.000.000',
  '$ 45.000.000',
  "45'000.000",
  '45,000,000',
  '45.000.000,00',
  '45,000,000.00',
];

test.each(SPELLINGS)('pasted %s is 45000000', (nextText) => {
  const edit = applyWholeNumberEdit({ previousText: '', nextText, format: formatPesos });

  expect(edit.value).toBe(45_000_000);
});

test.each(SPELLINGS)('%s typed key by key is 45000000', (text) => {
  expect(typeCharacters(text).value).toBe(45_000_000);
});

test('typed digits are grouped in thousands', () => {
  expect(typeCharacters('74500000').text).toBe('$\u00A074.500.000');
});

test('a backspace removes one digit', () => {
  const edit = applyWholeNumberEdit({
    previousText: '$\u00A045.000',
    nextText: '$\u00A045.00',
    format: formatPesos,
  });

  expect(edit).toEqual({ text: '$\u00A04.500', value: 4500 });
});

test('a mileage may carry its unit', () => {
  expect(parseWholeNumber('67.000 km')).toBe(67_000);
});

test.each(['45,5', '45 millones', '4.50.000', '-3', '45.000.000,50'])(
  '%s is unreadable',
  (text) => {
    expect(parseWholeNumber(text)).toBeNaN();
  },
);

test.each(['1,5', '1.5', '1,5 %'])('the rate %s is 1.5', (text) => {
  expect(parseDecimal(text)).toBe(1.5);
});
