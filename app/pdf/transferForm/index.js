import { LETTER_LANDSCAPE, renderDocument } from '../html';
import { BACK_PAGE_STYLES, renderBackPage } from './backPage';
import { GRID_STYLES, renderFrame } from './grid';
import { renderPartyBoxes } from './partyBoxes';
import { renderProcedureBoxes } from './procedureBoxes';
import { renderVehicleBoxes } from './vehicleBoxes';

/**
 * The Formulario de solicitud de trámites del Registro Nacional Automotor, without its logos.
 * @param {import('../../domain/documents/documentSet').DocumentDetails} details
 */
export function renderTransferForm(details) {
  const frontPage = [
    renderFrame([39, 43, 1186, 886], 'sheet'),
    renderProcedureBoxes(details),
    renderVehicleBoxes(details.vehicle),
    renderPartyBoxes(details),
  ];

  return renderDocument({
    title: `Formulario de traspaso ${details.plate}`,
    pageSize: LETTER_LANDSCAPE,
    styles: GRID_STYLES + BACK_PAGE_STYLES,
    pages: [frontPage, renderBackPage()],
  });
}
