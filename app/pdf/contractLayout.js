import isPlainObject from 'lodash/isPlainObject';
import sumBy from 'lodash/sumBy';

import { formatPartyIdNumber, getPartyName } from '../domain/documents/party';
import { formatPhone } from '../domain/identity';
import { html, LETTER_PORTRAIT, renderDocument } from './html';
import { formatLegalDate, ID_TYPE_ABBREVIATIONS, ID_TYPE_NAMES } from './legalText';

const CLAUSE_ORDINALS = [
  'Primera',
  'Segunda',
  'Tercera',
  'Cuarta',
  'Quinta',
  'Sexta',
  'Séptima',
  'Octava',
  'Novena',
];

// Pages are fixed, so a set with more typed text than this is printed in the smaller size.
const MAX_REGULAR_TEXT_LENGTH = 520;
const REGULAR_FONT_SIZE = 10.5;
const COMPACT_FONT_SIZE = 9.5;

const STYLES = `
  .page {
    display: flex; flex-direction: column; padding: 44pt 56pt 26pt;
    line-height: 1.36; overflow-wrap: anywhere;
  }
  .page > * { flex-shrink: 0; }
  header { margin-bottom: 10pt; padding-bottom: 8pt; border-bottom: 1.5pt solid; text-align: center; }
  h1 { font-size: 13pt; letter-spacing: 0.4pt; }
  p { margin-bottom: 0.65em; text-align: justify; }
  .nowrap { white-space: nowrap; }
  .facts { display: flex; flex-wrap: wrap; margin: 2pt 0 9pt; border: solid #555; border-width: 0.5pt 0 0 0.5pt; }
  .facts div { padding: 2.5pt 5pt; border: solid #555; border-width: 0 0.5pt 0.5pt 0; line-height: 1.2; }
  dt { color: #444; font-size: 7pt; text-transform: uppercase; }
  dd { font-size: 0.95em; font-weight: bold; }
  .signatures { display: flex; margin-top: 1em; font-size: 0.85em; line-height: 1.25; }
  .signature { flex: 1; min-width: 0; max-width: 50%; }
  .signature + .signature { margin-left: 16pt; }
  .signature-space { display: flex; align-items: flex-end; margin-bottom: 3pt; }
  .signature-line { flex: 1; margin-right: 8pt; border-bottom: 0.75pt solid; }
  .blank-box {
    display: flex; align-items: flex-end; justify-content: center; padding: 2pt;
    border: 0.5pt solid #555; color: #555; font-size: 6.5pt;
  }
  .fingerprint { width: 50pt; height: 64pt; }
  .imprint { height: 60pt; margin-top: 10pt; }
  footer { display: flex; justify-content: space-between; margin-top: auto; color: #555; font-size: 7.5pt; }`;

function describeId(holder) {
  return html`${ID_TYPE_NAMES[holder.id_type]}
    <span class="nowrap">${formatPartyIdNumber(holder)}</span>`;
}

export function describePerson(person) {
  return html`<b>${person.full_name}</b>, con ${describeId(person)}`;
}

export function describeParty(party) {
  const representation =
    party.representative &&
    html`, cuyo representante legal es ${describePerson(party.representative)}`;
  return html`<b>${getPartyName(party)}</b>, con ${describeId(party)}${representation}`;
}

export function describeContact(party) {
  return html`con domicilio en ${party.city}, dirección ${party.address} y teléfono
    <span class="nowrap">${formatPhone(party.phone)}</span>`;
}

/** `facts` are [label, value, width in quarters of the line]. */
export function renderFacts(facts) {
  const cells = facts.map(
    ([label, value, quarterCount = 1]) =>
      html`<div style="width: ${quarterCount * 25}%">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="facts">${cells}</dl>`;
}

/** Numbers the clauses in order. `appendix` follows its clause's paragraph. */
export function renderClauses(clauses) {
  return clauses.map(
    ({ title, text, appendix }, index) =>
      html`<p><b>${CLAUSE_ORDINALS[index].toUpperCase()}. ${title}.</b> ${text}</p>
        ${appendix}`,
  );
}

export function renderClosing(terms) {
  return html`<p>
    Leído y aceptado, se firma en ${terms.signing_city} el ${formatLegalDate(terms.signing_date)},
    en un ejemplar para cada parte y otro para el organismo de tránsito.
  </p>`;
}

function renderSigner(name, holder) {
  return html`<div>${name}</div>
    <div>${ID_TYPE_ABBREVIATIONS[holder.id_type]} ${formatPartyIdNumber(holder)}</div>`;
}

/** `signatures` are {role, signer}, where `signer` is a party or a person. */
export function renderSignatures(signatures) {
  const blocks = signatures.map(({ role, signer }) => {
    const { representative } = signer;
    return html`<div class="signature">
      <div class="signature-space">
        <div class="signature-line"></div>
        <div class="blank-box fingerprint">Huella</div>
      </div>
      <b>${role}</b>
      ${renderSigner(signer.full_name ?? getPartyName(signer), signer)}
      ${representative && renderSigner(`Representante: ${representative.full_name}`, representative)}
    </div>`;
  });
  return html`<div class="signatures">${blocks}</div>`;
}

function getTextLength(value) {
  return isPlainObject(value) ? sumBy(Object.values(value), getTextLength) : String(value).length;
}

/** Every page carries the title and plate, so that a signed page is tied to its contract. */
export function renderContract({ title, details, pages }) {
  const { plate } = details;
  const fontSize =
    getTextLength(details) > MAX_REGULAR_TEXT_LENGTH ? COMPACT_FONT_SIZE : REGULAR_FONT_SIZE;
  return renderDocument({
    title: `${title} ${plate}`,
    pageSize: LETTER_PORTRAIT,
    styles: `${STYLES} .page { font-size: ${fontSize}pt; }`,
    pages: pages.map(
      (content, index) =>
        html`${index === 0 && html`<header><h1>${title.toUpperCase()}</h1></header>`} ${content}
          <footer>
            <span>${title} · Placa ${plate}</span>
            <span>Página ${index + 1} de ${pages.length}</span>
          </footer>`,
    ),
  });
}
