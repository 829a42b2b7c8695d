import { formatPesosInWords } from '../../app/domain/amountInWords';

test.each([
  [1, 'un peso'],
  [1_000_000, 'un millón de pesos'],
  [1_001_000, 'un millón mil pesos'],
  [21_000_000, 'veintiún millones de pesos'],
  [31_500_000, 'treinta y un millones quinientos mil pesos'],
  [101_121_000, 'ciento un millones ciento veintiún mil pesos'],
  [2_100_000_000, 'dos mil cien millones de pesos'],
])('%i is "%s"', (amount, expected) => {
  expect(formatPesosInWords(amount, 'es')).toBe(expected);
});
