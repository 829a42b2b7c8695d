import range from 'lodash/range';

import { html } from '../html';
import { VEHICLE_CLASS_NAMES } from '../legalText';
import { BODY_TYPE_GROUPS, INSTRUCTIONS, INTRODUCTION, NOTE } from './backText';
import {
  createText,
  createTitle,
  renderCell,
  renderFrame,
  renderRow,
  renderTextBlock,
} from './grid';

const TOP = 44;
const BOTTOM = 894;
const TABLE_LEFT = 598;
const MARKS_LEFT = 833;
const MARKS_RIGHT = 1085;
const HEADER_TOP = 795;

export const BACK_PAGE_STYLES = `
  .instructions { font-size: 7.7px; line-height: 1.17; text-align: justify; text-transform: uppercase; }
  .instructions h2 { margin-bottom: 8px; font-size: 10px; text-align: center; }
  .instructions ol { padding-left: 14px; }
  .instructions li { margin-top: 4.4px; }
  .instructions strong { display: block; margin: 18px 14px 0; font-size: 12px; line-height: 1.3; text-align: center; }
  .body-type { justify-content: flex-end; padding-right: 11px; font-size: 8.5px; }
  .body-type span { transform: rotate(180deg); }
  .sideways { font-size: 9.5px; }
  .sideways span { transform: rotate(-90deg); }
  .upward span { position: absolute; left: 3px; top: 100%; padding-left: 5px; transform: rotate(-90deg); transform-origin: 0 0; }
  .upward { font-size: 9px; }
  .imprint span { left: 10px; padding-left: 12px; }`;

function divideEvenly(start, end, partCount) {
  return range(partCount + 1).map((index) =>
    Math.round(start + ((end - start) * index) / partCount),
  );
}

function renderBodyTypeTable() {
  const vehicleClasses = Object.keys(VEHICLE_CLASS_NAMES);
  const bodyTypes = BODY_TYPE_GROUPS.flatMap(([names, classes]) =>
    names.map((name) => ({ name, classes })),
  );
  const columnEdges = [TABLE_LEFT, ...divideEvenly(MARKS_LEFT, MARKS_RIGHT, vehicleClasses.length)];
  const rowEdges = divideEvenly(TOP, HEADER_TOP, bodyTypes.length);

  const rows = bodyTypes.map(({ name, classes }, index) =>
    renderRow(rowEdges.slice(index), columnEdges, [
      createText(name.toUpperCase(), 'body-type'),
      ...vehicleClasses.map((key) => createText(classes.includes(key) ? 'X' : '', 'sideways')),
    ]),
  );
  const header = renderRow([HEADER_TOP, BOTTOM], columnEdges, [
    createText(''),
    ...Object.values(VEHICLE_CLASS_NAMES).map((name) => createText(name.toUpperCase(), 'upward')),
  ]);
  const axisTitles = renderRow(
    [HEADER_TOP, BOTTOM],
    [TABLE_LEFT, 715, MARKS_LEFT],
    ['TIPO DE\nCARROCERÍA', 'CLASE DE\nVEHÍCULO'].map((text) =>
      createTitle(text, 'sideways borderless'),
    ),
  );
  return [rows, header, axisTitles];
}

export function renderBackPage() {
  const instructions = html`<h2>Instrucciones:</h2>
    <p>${INTRODUCTION}</p>
    <ol>
      ${INSTRUCTIONS.map((instruction) => html`<li>${instruction}</li>`)}
    </ol>
    <strong>${NOTE}</strong>`;

  return [
    renderFrame([39, 43, 1186, BOTTOM + 1], 'sheet'),
    renderTextBlock([53, 60, 575, BOTTOM], 'instructions', instructions),
    renderFrame([589, TOP, 592, BOTTOM]),
    renderBodyTypeTable(),
    renderFrame([MARKS_RIGHT, TOP, MARKS_RIGHT + 2, BOTTOM]),
    renderFrame([MARKS_RIGHT, 468, 1185, 470]),
    renderCell(
      [MARKS_RIGHT, TOP, 1185, 468],
      createText('IMPRONTAS DEL MOTOR O SERIE', 'upward imprint borderless'),
    ),
    renderCell(
      [MARKS_RIGHT, 470, 1185, BOTTOM],
      createText('IMPRONTAS CHASIS O SERIAL', 'upward imprint borderless'),
    ),
  ];
}
