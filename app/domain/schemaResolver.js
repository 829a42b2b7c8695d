import { toNestErrors } from '@hookform/resolvers';

/**
 * Returns a react-hook-form resolver that reports the first issue of each field of a zod `schema`.
 * Metro resolves the ready-made resolvers, such as `@hookform/resolvers/zod`, to CommonJS on
 * Android and iOS, which bundles a second copy of react-hook-form.
 */
export function createSchemaResolver(schema) {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.') || 'root'] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
