import { LETTER_LANDSCAPE, LETTER_PORTRAIT } from './html';
import { renderMandateContract } from './mandateContract';
import { renderSaleContract } from './saleContract';
import { renderTransferForm } from './transferForm';

/** Keyed by the API's document kinds, in the order in which they are shown. */
export const TEMPLATES = {
  sale_contract: { fileStem: 'Compraventa', pageSize: LETTER_PORTRAIT, render: renderSaleContract },
  transfer_form: { fileStem: 'Traspaso', pageSize: LETTER_LANDSCAPE, render: renderTransferForm },
  mandate_contract: {
    fileStem: 'Mandato',
    pageSize: LETTER_PORTRAIT,
    render: renderMandateContract,
  },
};

export const DOCUMENT_KINDS = Object.keys(TEMPLATES);
