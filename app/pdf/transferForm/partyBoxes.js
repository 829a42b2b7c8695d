import { formatPartyIdNumber } from '../../domain/documents/party';
import { formatPhone } from '../../domain/identity';
import { NOT_APPLICABLE } from '../legalText';
import { createLabel, createOption, createValue, renderRow, renderTitledFrame } from './grid';

const LEFT = 47;
const RIGHT = 576;
const NAME_EDGES = [LEFT, 204, 399, RIGHT];
const ID_EDGES = [LEFT, 80, 127, 162, 214, 266, 331, 399, 477, RIGHT];
const CONTACT_EDGES = [LEFT, 301, 477, RIGHT];

const ID_OPTIONS = [
  { label: 'C.C.', letter: 'C', idType: 'CC' },
  { label: 'NIT', letter: 'N', idType: 'NIT' },
  { label: 'N N', letter: 'X' },
  { label: 'PASAPORTE', letter: 'P', idType: 'PAS' },
  { label: 'C. EXTRANJ.', letter: 'E', idType: 'CE' },
  { label: 'T. IDENTI.', letter: 'T' },
  { label: 'NUIP', letter: 'U' },
  { label: 'C. DIPLOMÁTICO', letter: 'D' },
];

function renderNameRow(rowEdges, party) {
  if (party.company_name)
    return renderRow(rowEdges, [LEFT, RIGHT], [createValue(party.company_name)]);
  const names = [party.first_surname, party.second_surname ?? NOT_APPLICABLE, party.given_names];
  return renderRow(
    rowEdges,
    NAME_EDGES,
    names.map((text) => createValue(text)),
  );
}

/** `top` is the bottom edge of the title. Both boxes have the same rows below it. */
function renderPartyRows({ top, party, signatureLabel }) {
  const createStartLabel = (text) => createLabel(text, 'start');
  return [
    renderRow(
      [top, top + 14],
      NAME_EDGES,
      ['PRIMER APELLIDO', 'SEGUNDO APELLIDO', 'NOMBRES'].map((text) => createLabel(text)),
    ),
    renderNameRow([top + 14, top + 48], party),
    renderRow([top + 48, top + 63], ID_EDGES, [
      ...ID_OPTIONS.map(({ label }) => createLabel(label)),
      createLabel('No. DOCUMENTO'),
    ]),
    renderRow([top + 63, top + 88], ID_EDGES, [
      ...ID_OPTIONS.map(({ letter, idType }) => createOption(letter, idType === party.id_type)),
      createValue(formatPartyIdNumber(party)),
    ]),
    renderRow(
      [top + 88, top + 102],
      CONTACT_EDGES,
      ['DIRECCIÓN', 'CIUDAD', 'TELÉFONO'].map(createStartLabel),
    ),
    renderRow(
      [top + 102, top + 130],
      CONTACT_EDGES,
      [party.address, party.city, formatPhone(party.phone)].map((text) => createValue(text)),
    ),
    renderRow([top + 130, top + 182], [LEFT, RIGHT], [createLabel(signatureLabel, 'start top')]),
  ];
}

/** Boxes 21 and 22. */
export function renderPartyBoxes({ seller, buyer }) {
  return [
    renderTitledFrame([LEFT, 415, RIGHT, 636], 453, '21. DATOS DEL PROPIETARIO'),
    renderPartyRows({ top: 453, party: seller, signatureLabel: 'FIRMA DEL PROPIETARIO' }),
    renderTitledFrame([LEFT, 640, RIGHT, 856], 673, '22. DATOS DEL COMPRADOR (TRASPASO)'),
    renderPartyRows({ top: 673, party: buyer, signatureLabel: 'FIRMA DEL COMPRADOR' }),
  ];
}
