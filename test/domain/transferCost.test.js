import { calculateTransferCost } from '../../app/domain/transferCost';

test('the seller pays the withholding tax and half of the fee', () => {
  expect(calculateTransferCost({ price: 50_000_000, fee: 260_300, withholdingPercent: 1 })).toEqual(
    {
      withholdingTax: 500_000,
      sellerFee: 130_150,
      buyerFee: 130_150,
      totalCost: 760_300,
      sellerCost: 630_150,
      sellerProceeds: 49_369_850,
      buyerTotal: 50_130_150,
    },
  );
});

test('the halves of an odd fee add up to it', () => {
  const cost = calculateTransferCost({ price: 5_000_000, fee: 145_401, withholdingPercent: 1 });

  expect([cost.sellerFee, cost.buyerFee]).toEqual([72_700, 72_701]);
});

test('the withholding tax rounds half up to whole pesos', () => {
  const cost = calculateTransferCost({ price: 1_000_050, fee: 145_400, withholdingPercent: 1 });

  expect(cost.withholdingTax).toBe(10_001);
});
