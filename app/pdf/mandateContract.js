import { getPartyName } from '../domain/documents/party';
import {
  describeParty,
  describePerson,
  renderClauses,
  renderClosing,
  renderContract,
  renderFacts,
  renderSignatures,
} from './contractLayout';
import { html } from './html';

const PARTY_CAPACITIES = { seller: 'vendedor', buyer: 'comprador' };

function getClauses({ plate, buyer, vehicle, terms }) {
  const procedures =
    terms.lien === 'lifted' ? 'el levantamiento de la prenda y el traspaso' : 'el traspaso';
  return [
    {
      title: 'Encargo',
      text: html`EL MANDATARIO se encarga de tramitar ante el organismo de tránsito de
        ${vehicle.registration_city} ${procedures} de este vehículo, únicamente a favor de
        <b>${getPartyName(buyer)}</b>:`,
      appendix: renderFacts([
        ['Placa', plate],
        ['Marca, línea y modelo', `${vehicle.make} ${vehicle.model} ${vehicle.year}`, 3],
        ['Número de motor', vehicle.engine_number, 2],
        ['Número de chasis', vehicle.chassis_number, 2],
      ]),
    },
    {
      title: 'Facultades y límites',
      text: `EL MANDATARIO puede radicar y corregir la solicitud, pagar los derechos del trámite,
        notificarse y reclamar su resultado. No puede vender ni gravar el vehículo, recibir su precio
        en nombre ajeno ni delegar este encargo.`,
    },
    {
      title: 'Declaraciones',
      text: `EL MANDATARIO acepta el encargo y declara que está inscrito en el RUNT. Cada firmante
        responde por la autenticidad de los datos y documentos que aporta.`,
    },
    {
      title: 'Terminación',
      text: `El mandato termina con la entrega del resultado del trámite, y puede revocarse antes por
        escrito.`,
    },
  ];
}

/**
 * Whoever does not file is a principal: the other party, or both when a third person files.
 * @param {import('../domain/documents/documentSet').DocumentDetails} details
 */
export function renderMandateContract(details) {
  const { agent, terms } = details;
  const principalRoles = Object.keys(PARTY_CAPACITIES).filter((role) => role !== agent.role);
  const describeRole = (role) =>
    html`${describeParty(details[role])}, en calidad de ${PARTY_CAPACITIES[role]}`;

  const page = html`${principalRoles.map(
      (role) => html`<p><b>MANDANTE:</b> ${describeRole(role)}.</p>`,
    )}
    <p>
      <b>EL MANDATARIO:</b>
      ${agent.person ? describePerson(agent.person) : describeRole(agent.role)}.
    </p>
    <p>
      Las partes celebran este mandato conforme al artículo 2142 del Código Civil y al artículo
      5.1.6 de la Resolución 20223040045295 de 2022 del Ministerio de Transporte, modificada por la
      Resolución 20233040017145 de 2023, con las siguientes cláusulas:
    </p>
    ${renderClauses(getClauses(details))} ${renderClosing(terms)}
    ${renderSignatures([
      ...principalRoles.map((role) => ({ role: 'MANDANTE', signer: details[role] })),
      { role: 'EL MANDATARIO', signer: agent.person ?? details[agent.role] },
    ])}`;

  return renderContract({ title: 'Contrato de mandato', details, pages: [page] });
}
