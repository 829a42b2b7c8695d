import { findCurrentRate, isFeeOutdated } from '../../app/domain/regulatoryRates';

const USURY_CAP = { kind: 'usuryCap', effective_date: '2026-03-01' };
const FEE_2026 = { kind: 'carTransferFee', effective_date: '2026-01-01' };
const FEE_2027 = { kind: 'carTransferFee', effective_date: '2027-01-01' };

test('a usury cap is current on the last day of its month', () => {
  expect(findCurrentRate([USURY_CAP], '2026-03-31')).toBe(USURY_CAP);
});

test('a usury cap is not current after its month', () => {
  expect(findCurrentRate([USURY_CAP], '2026-04-01')).toBeUndefined();
});

test('a fee stays current until the next one starts', () => {
  expect(findCurrentRate([FEE_2027, FEE_2026], '2026-12-31')).toBe(FEE_2026);
});

test('a fee is outdated from the next January', () => {
  expect(isFeeOutdated(FEE_2026, '2026-12-31')).toBe(false);
  expect(isFeeOutdated(FEE_2026, '2027-01-01')).toBe(true);
});

test('the withholding tax is never outdated', () => {
  expect(isFeeOutdated({ ...FEE_2026, kind: 'withholdingTax' }, '2030-01-01')).toBe(false);
});
