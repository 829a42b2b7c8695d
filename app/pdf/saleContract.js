import { formatWholeNumber } from '../domain/numbers';
import {
  describeContact,
  describeParty,
  renderClauses,
  renderClosing,
  renderContract,
  renderFacts,
  renderSignatures,
} from './contractLayout';
import { html } from './html';
import {
  formatLegalAmount,
  formatLegalDate,
  FUEL_NAMES,
  NOT_APPLICABLE,
  SERVICE_TYPE_NAMES,
  VEHICLE_CLASS_NAMES,
} from './legalText';

const FIRST_PAGE_CLAUSE_COUNT = 4;
const ARMOR_NAMES = { none: 'No', armored: 'Sí', removed: 'Desmontado' };

function renderVehicleFacts(plate, vehicle) {
  const formatPartNumber = (part, number) =>
    vehicle.restamped_parts.includes(part) ? `${number} (regrabado)` : number;

  return renderFacts([
    ['Placa', plate],
    ['Marca', vehicle.make],
    ['Línea', vehicle.model],
    ['Modelo', vehicle.year],
    ['Clase', VEHICLE_CLASS_NAMES[vehicle.vehicle_class]],
    ['Carrocería', vehicle.body_type],
    ['Color', vehicle.color],
    ['Servicio', SERVICE_TYPE_NAMES[vehicle.service_type]],
    ['Combustible', FUEL_NAMES[vehicle.fuel]],
    ['Cilindrada', `${formatWholeNumber(vehicle.displacement)} cc`],
    ['Capacidad (kg o psj.)', formatWholeNumber(vehicle.capacity)],
    ['Blindaje', ARMOR_NAMES[vehicle.armor]],
    ['Número de motor', formatPartNumber('engine', vehicle.engine_number), 2],
    ['Número de chasis', formatPartNumber('chassis', vehicle.chassis_number), 2],
    ['Número de serie', formatPartNumber('serial', vehicle.serial_number ?? NOT_APPLICABLE), 2],
    ['VIN', vehicle.vin ?? NOT_APPLICABLE, 2],
  ]);
}

function describeLien({ lien, lien_creditor: creditor }) {
  if (lien === 'none')
    return 'Declara también que no tiene prenda ni otra garantía a favor de terceros.';
  const duty =
    lien === 'lifted'
      ? 'a cancelar, a su costa, y a levantar antes del traspaso o junto con él'
      : 'a mantener al día hasta la entrega. EL COMPRADOR acepta que continúe, y EL VENDEDOR aportará la autorización escrita del acreedor para el traspaso';
  return html`El vehículo tiene una prenda a favor de <b>${creditor}</b>, que EL VENDEDOR se obliga
    ${duty}.`;
}

function getClauses({ plate, price, vehicle, terms }) {
  const penalty = Math.max(1, Math.round((price * terms.penalty_percent) / 100));
  return [
    {
      title: 'Objeto',
      text: `EL VENDEDOR vende a EL COMPRADOR, y este compra, el vehículo usado matriculado en
        ${vehicle.registration_city} que se identifica así:`,
      appendix: renderVehicleFacts(plate, vehicle),
    },
    {
      title: 'Precio y forma de pago',
      text: html`El precio es de <b>${formatLegalAmount(price)}</b>, que EL COMPRADOR pagará así:
        ${terms.payment_terms.replace(/\.$/, '')}. Un pago por transferencia o cheque se entiende
        hecho cuando el dinero esté disponible en la cuenta de EL VENDEDOR.`,
    },
    {
      title: 'Propiedad y gravámenes',
      text: html`EL VENDEDOR declara que es el propietario inscrito del vehículo, que no lo ha
      vendido ni prometido a otra persona y que está libre de embargos, pleitos, multas e impuestos
      pendientes. ${describeLien(terms)}`,
    },
    {
      title: 'Entrega',
      text: `EL VENDEDOR entrega el vehículo el ${formatLegalDate(terms.delivery_date)}, con
        ${formatWholeNumber(terms.km)} km en el odómetro, junto con sus llaves, la licencia de tránsito,
        el SOAT vigente y, si le es exigible, la revisión técnico-mecánica vigente. Desde la entrega,
        EL COMPRADOR asume la guarda del vehículo y responde por su uso.`,
    },
    {
      title: 'Traspaso',
      text: `Las partes se obligan a estar inscritas en el RUNT, a firmar el formulario y los demás
        documentos que exija el organismo de tránsito, y a radicar el traspaso dentro de los sesenta
        (60) días hábiles siguientes a la adquisición, según el artículo 47 de la Ley 769 de 2002.
        Quien cause un rechazo del trámite deberá corregirlo a su costa y sin demora.`,
    },
    {
      title: 'Multas, impuestos y gastos',
      text: `Las multas y los impuestos causados hasta la entrega son de cargo de EL VENDEDOR, aunque
        se notifiquen después; los posteriores son de cargo de EL COMPRADOR. Los derechos de traspaso
        se pagan por partes iguales. La retención en la fuente, cuando se cause, la paga EL VENDEDOR.`,
    },
    {
      title: 'Estado del vehículo y saneamiento',
      text: `EL COMPRADOR declara que pudo revisar el vehículo y lo acepta con el desgaste propio de
        su uso. EL VENDEDOR saldrá al saneamiento en caso de evicción y responderá por los vicios
        ocultos anteriores a la venta, en los términos de los artículos 1914 y 1915 del Código Civil.`,
    },
    {
      title: 'Cláusula penal',
      text: `La parte que incumpla este contrato pagará a la otra el ${terms.penalty_percent} % del
        precio, es decir, ${formatLegalAmount(penalty)}. El pago de la pena no extingue la obligación
        principal.`,
    },
    {
      title: 'Notificaciones y mérito ejecutivo',
      text: `Las partes recibirán comunicaciones en las direcciones indicadas en este contrato, que
        presta mérito ejecutivo y solo puede modificarse por escrito firmado por ambas.`,
    },
  ];
}

/** @param {import('../domain/documents/documentSet').DocumentDetails} details */
export function renderSaleContract(details) {
  const { seller, buyer, terms } = details;
  const clauses = renderClauses(getClauses(details));

  const firstPage = html`<p>
      <b>EL VENDEDOR:</b> ${describeParty(seller)}, ${describeContact(seller)}.
    </p>
    <p><b>EL COMPRADOR:</b> ${describeParty(buyer)}, ${describeContact(buyer)}.</p>
    <p>
      Las partes, con capacidad legal para contratar, celebran esta compraventa, que se rige por la
      ley colombiana y por las siguientes cláusulas:
    </p>
    ${clauses.slice(0, FIRST_PAGE_CLAUSE_COUNT)}`;

  const secondPage = html`${clauses.slice(FIRST_PAGE_CLAUSE_COUNT)} ${renderClosing(terms)}
    ${renderSignatures([
      { role: 'EL VENDEDOR', signer: seller },
      { role: 'EL COMPRADOR', signer: buyer },
    ])}
    <div class="blank-box imprint">Improntas del motor</div>
    <div class="blank-box imprint">Improntas del chasis o de la serie</div>`;

  return renderContract({
    title: 'Contrato de compraventa de vehículo automotor',
    details,
    pages: [firstPage, secondPage],
  });
}
