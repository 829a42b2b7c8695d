export const credit = {
  estimate: {
    instalment: 'Estimated instalment {{amount}}',
    assumptions: '{{downPayment}} down · {{termMonths}} months · {{rate}} a month',
    simulate: 'Simulate loan',
  },
};
