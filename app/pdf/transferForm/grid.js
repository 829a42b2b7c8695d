/**
 * Draws the national form's cells. Coordinates are pixels of the blank form at 112 dpi
 * (1232 x 952). Font sizes are CSS pixels.
 */
import { CSS_PIXELS_PER_INCH, html } from '../html';

const COORDINATES_PER_INCH = 112;

const VALUE_FONT_SIZES = [12, 11, 10, 9, 8, 7];
const VALUE_LINE_HEIGHT = 1.1;
const VALUE_PADDING = 2;
// Bold capitals average 0.7 em. The rest covers the room lost at the end of a wrapped line.
const CHARACTER_WIDTH_EM = 0.76;

export const GRID_STYLES = `
  .frame, .cell, .text { position: absolute; }
  .frame { border: 2px solid; }
  .sheet { border-radius: 9px; }
  .cell {
    display: flex; align-items: center; justify-content: center; border: 1px solid;
    font-size: 7.7px; line-height: 1.15; text-align: center; white-space: pre;
  }
  .start { justify-content: flex-start; padding-left: 4px; text-align: left; }
  .top { align-items: flex-start; padding-top: 3px; }
  .borderless { border-color: transparent; }
  .open-top { border-top: 0; }
  .open-bottom { border-bottom: 0; }
  .title { font-size: 9px; font-weight: bold; }
  .label, .compact { font-size: 8px; }
  .small { font-size: 7px; }
  .wrapping { white-space: normal; }
  .label span { transform: scaleX(0.82); }
  .label.start span { transform-origin: left; }
  .option { font-size: 9.5px; }
  .value {
    padding: 0 ${VALUE_PADDING}px; font-weight: bold; line-height: ${VALUE_LINE_HEIGHT};
    white-space: normal; overflow-wrap: anywhere;
  }
  .code { font-size: 12px; font-weight: bold; }
  .mark { position: absolute; left: 0; right: 0; top: 50%; font-size: 18px; font-weight: bold; line-height: 0; text-align: center; }
  .checkbox .mark { font-size: 11px; }`;

export const createTitle = (text, modifiers = '') => ({ text, className: `title ${modifiers}` });
export const createLabel = (text, modifiers = '') => ({ text, className: `label ${modifiers}` });
export const createText = (text, modifiers = '') => ({ text, className: modifiers });
export const createValue = (text, modifiers = '') => ({
  text: String(text),
  className: `value ${modifiers}`,
  isValue: true,
});
export const createOption = (text, isMarked, modifiers = '') => ({
  text,
  className: `option ${modifiers}`,
  isMarked,
});
/** A value that must stay on one line, whatever its letters' widths. */
export const createCode = (text) => ({ text, className: 'code' });
export const BLANK = createText('');

function getValueFontSize(text, { width, height }) {
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fitsCell = (fontSize) => {
    const lineLength = Math.floor((width - 2 * VALUE_PADDING) / (fontSize * CHARACTER_WIDTH_EM));
    const lineCount = Math.floor((height - 2) / (fontSize * VALUE_LINE_HEIGHT));
    return longestWordLength <= lineLength && text.length <= lineLength * lineCount;
  };
  return VALUE_FONT_SIZES.find(fitsCell) ?? VALUE_FONT_SIZES.at(-1);
}

function toCssRectangle(edges) {
  const [left, top, right, bottom] = edges.map((edge) =>
    Math.round((edge * CSS_PIXELS_PER_INCH) / COORDINATES_PER_INCH),
  );
  // One pixel more in each direction makes neighbours share a border.
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function getPositionStyle(edges) {
  const { left, top, width, height } = toCssRectangle(edges);
  return `left:${left}px;top:${top}px;width:${width}px;height:${height}px;`;
}

/** `edges` is [left, top, right, bottom], here and below. */
export function renderCell(edges, { text, className, isValue, isMarked }) {
  const fontStyle = isValue ? `font-size:${getValueFontSize(text, toCssRectangle(edges))}px` : '';
  const content = html`<span>${text}</span>${isMarked && html`<span class="mark">X</span>`}`;
  // prettier-ignore
  return html`<div class="cell ${className}" style="${getPositionStyle(edges)}${fontStyle}">${content}</div>`;
}

/** Draws `cells[i]` between `columnEdges[i]` and the next edge. A missing cell is blank. */
export function renderRow([top, bottom], columnEdges, cells = []) {
  return columnEdges
    .slice(1)
    .map((right, index) =>
      renderCell([columnEdges[index], top, right, bottom], cells[index] ?? BLANK),
    );
}

export function renderFrame(edges, className = '') {
  return html`<div class="frame ${className}" style="${getPositionStyle(edges)}"></div>`;
}

/** A framed box whose first row, down to `titleBottom`, is its title. */
export function renderTitledFrame(edges, titleBottom, title) {
  const [left, top, right] = edges;
  return [renderFrame(edges), renderCell([left, top, right, titleBottom], createTitle(title))];
}

export function renderTextBlock(edges, className, content) {
  return html`<div class="text ${className}" style="${getPositionStyle(edges)}">${content}</div>`;
}
