import { getBogotaDate, parseTypedDate } from '../../app/domain/dates';
import { normalizeIdNumber } from '../../app/domain/identity';
import { getPlateVehicleType } from '../../app/domain/plate';
import { plateSchema } from '../../app/domain/schemas';

test.each(['abc123', 'ABC 123', 'abc-123'])('the plate %s is ABC123', (text) => {
  expect(plateSchema.parse(text)).toBe('ABC123');
});

test.each(['AB1234', 'ABC12', 'ÑBC123'])('the plate %s is rejected', (text) => {
  expect(plateSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['ABC123', 'car'],
  ['ABC12D', 'motorcycle'],
])('%s is the plate of a %s', (plate, expected) => {
  expect(getPlateVehicleType(plate)).toBe(expected);
});

test('an ID number loses its separators', () => {
  expect(normalizeIdNumber('1.020.304.050')).toBe('1020304050');
});

test.each(['05/03/2027', '5/3/2027', '5-3-2027'])('%s is the fifth of March', (text) => {
  expect(parseTypedDate(text)).toBe('2027-03-05');
});

test.each(['31/02/2027', '03/25/2027', '5/3/27'])('%s is not a date', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});

test('the date in Bogotá changes at 05:00 UTC', () => {
  expect(getBogotaDate('2026-03-11T04:59:59Z')).toBe('2026-03-10');
});
