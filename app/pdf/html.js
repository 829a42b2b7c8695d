import escape from 'lodash/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escape(value);
}

/** Template tag that escapes every interpolated value, except the result of another `html`. */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}

const POINTS_PER_INCH = 72;
export const CSS_PIXELS_PER_INCH = 96;
export const LETTER_PORTRAIT = { width: 612, height: 792 };
export const LETTER_LANDSCAPE = { width: 792, height: 612 };

// A page element as tall as the sheet can round up and spill onto a blank sheet.
const PAGE_HEIGHT_SLACK = 6;

/**
 * Returns a complete HTML document with one element for each sheet of `pageSize` (in points).
 * Margins are padding, because iOS and Android disagree on `@page` margins.
 */
export function renderDocument({ title, pageSize, styles, pages }) {
  const viewportWidth = (pageSize.width / POINTS_PER_INCH) * CSS_PIXELS_PER_INCH;
  const baseStyles = `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; }
    body { color: #000; font-family: Arial, Helvetica, sans-serif; }
    .page {
      position: relative; background: #fff;
      width: ${pageSize.width}pt; height: ${pageSize.height - PAGE_HEIGHT_SLACK}pt;
    }
    .page + .page { page-break-before: always; }
    @media screen { body { background: #e8e8e8; } .page { margin-bottom: 16pt; } }`;

  return html`<!doctype html>
    <html lang="es">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${viewportWidth}" />
        <title>${title}</title>
        ${new Markup(`<style>${baseStyles}${styles}</style>`)}
      </head>
      <body>
        ${pages.map((page) => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.source;
}
