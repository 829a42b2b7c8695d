import { z } from 'zod/v3';

import { createMoneySchema } from './schemas';

const FEE_KINDS = { car: 'carTransferFee', motorcycle: 'motorcycleTransferFee' };
const MIN_SALE_PRICE = 500_000;

export const transferFormSchema = z.object({ price: createMoneySchema({ min: MIN_SALE_PRICE }) });

/** Returns the `{ fee, withholding }` rates that apply, or null when either is missing. */
export function getTransferRates(rates, vehicleType) {
  const fee = rates[FEE_KINDS[vehicleType]];
  return fee && rates.withholdingTax ? { fee, withholding: rates.withholdingTax } : null;
}

/** The seller pays the withholding tax. The fee is split, and the buyer takes an odd peso. */
export function calculateTransferCost({ price, fee, withholdingPercent }) {
  const withholdingTax = Math.round((price * withholdingPercent) / 100);
  const sellerFee = Math.floor(fee / 2);
  const buyerFee = fee - sellerFee;
  return {
    withholdingTax,
    sellerFee,
    buyerFee,
    totalCost: withholdingTax + fee,
    sellerCost: withholdingTax + sellerFee,
    sellerProceeds: price - withholdingTax - sellerFee,
    buyerTotal: price + buyerFee,
  };
}
