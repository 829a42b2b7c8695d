import { z } from 'zod/v3';

import { createSchemaResolver } from '../../app/domain/schemaResolver';

function resolveValues(schema, values) {
  return createSchemaResolver(schema)(values, undefined, { fields: {} });
}

test('valid values are returned as the schema transforms them', () => {
  const result = resolveValues(z.object({ name: z.string().trim() }), { name: ' Ana ' });

  expect(result).toEqual({ values: { name: 'Ana' }, errors: {} });
});

test('a field with two issues reports the first', () => {
  const schema = z.object({ code: z.string().min(6, 'too short').regex(/^\d+$/, 'not digits') });

  expect(resolveValues(schema, { code: 'a' }).errors.code.message).toBe('too short');
});

test("a nested field's error is nested at its path", () => {
  const schema = z.object({ seller: z.object({ city: z.string().min(1, 'required') }) });

  const { errors } = resolveValues(schema, { seller: { city: '' } });

  expect(errors.seller.city.message).toBe('required');
});

test('an issue with no path is the root error', () => {
  const schema = z.object({}).refine(() => false, 'invalid form');

  expect(resolveValues(schema, {}).errors.root.message).toBe('invalid form');
});
