import {
  createCode,
  createLabel,
  createOption,
  createText,
  createTitle,
  createValue,
  renderCell,
  renderFrame,
  renderRow,
  renderTitledFrame,
} from './grid';

const TRANSFER_NUMBER = 2;
const LIEN_RELEASE_NUMBER = 12;
const PROCEDURES = [
  'MATRÍCULA/\nREGISTRO',
  'TRASPASO',
  'TRASLADO\nMATRÍCULA/\nREGISTRO',
  'RADICADO\nMATRÍCULA/\nREGISTRO',
  'CAMBIO\nDE COLOR',
  'CAMBIO DE\nSERVICIO',
  'REGRABAR\nMOTOR',
  'REGRABAR\nCHASIS',
  'TRANSFOR-\nMACIÓN',
  'DUPLICADO\nLICENCIA\nTRÁNSITO',
  'INSCRIPC.\nPRENDA',
  'LEVANTA\nPRENDA',
  'CANCELACIÓN\nMATRÍCULA/\nREGISTRO',
  'CAMBIO DE\nPLACAS',
  'DUPLICADO\nDE PLACAS',
  'REMATRÍCULA',
  'CAMBIO DE\nCARROCERÍA',
  'OTROS',
];
const PROCEDURE_COLUMN_EDGES = [48, 136, 224, 312, 401, 489, 577];
const PROCEDURE_ROW_EDGES = [180, 220, 262, 304];

function renderHeader() {
  return [
    renderFrame([47, 72, 706, 154]),
    renderRow(
      [72, 154],
      [47, 478, 706],
      [
        createTitle('MINISTERIO DE TRANSPORTE'),
        createTitle(
          'FORMULARIO DE SOLICITUD DE TRÁMITES\nDEL REGISTRO NACIONAL AUTOMOTOR',
          'compact',
        ),
      ],
    ),
  ];
}

function renderOfficeBox() {
  return [
    renderTitledFrame([751, 72, 1058, 154], 96, '1. ORGANISMO DE TRÁNSITO'),
    renderCell([751, 96, 1058, 113], createText('NOMBRE', 'start')),
    renderRow(
      [113, 132],
      [751, 836, 928, 1058],
      ['CIUDAD', 'CÓDIGO', 'FECHA DE TRÁMITE'].map((text) => createText(text)),
    ),
    renderRow([132, 154], [751, 836, 928]),
    renderRow(
      [132, 154],
      [928, 968, 1012, 1058],
      ['DÍA', 'MES', 'AÑO'].map((text) => createText(text, 'small top')),
    ),
  ];
}

function renderPlateBox(plate) {
  const columnEdges = [1095, 1138, 1179];
  return [
    renderTitledFrame([1095, 72, 1179, 154], 96, '2. PLACA'),
    renderRow(
      [96, 118],
      columnEdges,
      ['LETRAS', 'NÚMEROS'].map((text) => createLabel(text, 'small')),
    ),
    renderRow([118, 154], columnEdges, [plate.slice(0, 3), plate.slice(3)].map(createCode)),
  ];
}

function renderProcedureBox(lien) {
  const columnCount = PROCEDURE_COLUMN_EDGES.length - 1;
  const markedNumbers =
    lien === 'lifted' ? [TRANSFER_NUMBER, LIEN_RELEASE_NUMBER] : [TRANSFER_NUMBER];
  const procedures = PROCEDURES.map((label, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const [left, nextLeft] = PROCEDURE_COLUMN_EDGES.slice(index % columnCount);
    return renderRow(
      PROCEDURE_ROW_EDGES.slice(rowIndex),
      [left, left + 15, nextLeft - 3],
      [createOption(index + 1, markedNumbers.includes(index + 1)), createText(label)],
    );
  });
  return [
    renderFrame([47, 165, 576, 304]),
    renderCell([47, 165, 576, 180], createTitle('3. TRÁMITE SOLICITADO', 'start')),
    procedures,
  ];
}

function renderImportBox() {
  const optionEdges = [583, 618, 658, 697, 745, 788, 873];
  const labels = [
    'MANIF.\nO ACTA',
    'DEC. DE\nIMPORT.',
    'ACTA',
    'ENTIDAD',
    'LUGAR\n(CIUDAD)',
    'CÓDIGO',
  ];
  const dateEdges = [697, 745, 788, 873];
  return [
    renderTitledFrame([583, 428, 873, 588], 453, '17. IMPORTACIÓN O REMATE'),
    renderRow([453, 466], [583, 658, 873], [createLabel('IMPORTACIÓN'), createLabel('REMATE')]),
    renderRow(
      [466, 496],
      optionEdges,
      labels.map((text) => createLabel(text, 'top open-bottom')),
    ),
    renderRow(
      [496, 519],
      optionEdges,
      labels.map((_, index) => createOption(index + 1, false, 'open-top')),
    ),
    renderRow(
      [519, 532],
      [583, 697, 873],
      [createLabel('No. DOCUMENTO', 'start'), createLabel('FECHA')],
    ),
    renderRow([532, 588], [583, 697]),
    renderRow(
      [532, 545],
      dateEdges,
      ['DÍA', 'MES', 'AÑO'].map((text) => createText(text)),
    ),
    renderRow([545, 588], dateEdges),
  ];
}

function renderAlertBox({ lien, lien_creditor: creditor }) {
  const optionEdges = [583, 618, 697, 745, 788];
  const labels = ['HURTO', 'LIM. PROPIEDAD', 'EMBARGO', 'OTRO'];
  const isMarked = (label) => label === 'LIM. PROPIEDAD' && lien !== 'none';
  return [
    renderTitledFrame([583, 598, 873, 678], 612, '20. DATOS DE ALERTA'),
    renderRow(
      [612, 644],
      optionEdges,
      labels.map((text) => createLabel(text, 'open-bottom')),
    ),
    renderRow(
      [644, 678],
      optionEdges,
      labels.map((label, index) => createOption(index + 1, isMarked(label), 'open-top')),
    ),
    renderCell([788, 612, 873, 623], createLabel('5  A FAVOR DE:', 'start open-bottom')),
    renderCell([788, 623, 873, 678], createValue(creditor ?? '', 'open-top')),
  ];
}

function renderRemarksBox(remarks) {
  return [
    renderTitledFrame([583, 686, 1179, 884], 707, '23. OBSERVACIONES'),
    renderCell(
      [583, 707, 1179, 728],
      createText(
        'ESPECIFIQUE LA PALABRA OTRO Y TRANSFORMACIÓN EFECTUADA AL VEHÍCULO, AMPLÍE EL TIPO DE ALERTA O LO QUE ESTIME',
      ),
    ),
    renderCell([583, 728, 1179, 788], createValue(remarks)),
    renderCell(
      [583, 788, 1179, 814],
      createTitle('OBSERVACIONES (PARA TRASPASO DE VEHÍCULOS AUTOMOTORES ANTES DE RUNT)'),
    ),
    renderCell(
      [583, 814, 1179, 884],
      createText(
        `SI SU VEHÍCULO AUTOMOTOR HA SIDO MATRICULADO ANTES DEL RUNT TRANSCRIBA EN ESTE CAMPO EL TIPO
        DE CARROCERÍA Y LA CLASE DE VEHÍCULO QUE SE ENCUENTRA REGISTRADA EN SU LICENCIA DE TRÁNSITO
        O CUALQUIER OTRO ASPECTO QUE CONSIDERE NECESARIO PARA DAR EXACTITUD A LA INFORMACIÓN.`,
        'start top wrapping',
      ),
    ),
  ];
}

/** The header, boxes 1 to 3, 17, 20 and 23, and the footnote. */
export function renderProcedureBoxes({ plate, vehicle, terms }) {
  return [
    renderHeader(),
    renderOfficeBox(),
    renderPlateBox(plate),
    renderProcedureBox(terms.lien),
    renderImportBox(),
    renderAlertBox(terms),
    renderRemarksBox(vehicle.fuel === 'hybrid' ? 'Combustible: vehículo híbrido.' : ''),
    renderCell(
      [47, 892, 525, 908],
      createTitle('NOTA: VER INSTRUCCIONES AL RESPALDO', 'borderless'),
    ),
  ];
}
