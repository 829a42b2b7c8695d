import { formatTaxId, partnerApplicationSchema } from '../../app/domain/partners';

const taxIdSchema = partnerApplicationSchema.shape.tax_id;

test.each([
  ['900.123.456-8', '9001234568'],
  ['900 123 456', '900123456'],
])('the typed NIT %s is read as %s', (text, expected) => {
  expect(taxIdSchema.parse(text)).toBe(expected);
});

test.each(['90012345', '90012345678', '90012345A'])('the NIT %s is refused', (text) => {
  expect(taxIdSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['9001234568', '900.123.456-8'],
  ['900123456', '900.123.456'],
])('the NIT %s is shown as %s', (taxId, expected) => {
  expect(formatTaxId(taxId)).toBe(expected);
});
