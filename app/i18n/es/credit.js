export const credit = {
  estimate: {
    instalment: 'Cuota estimada {{amount}}',
    assumptions: '{{downPayment}} inicial · {{termMonths}} meses · {{rate}} M.V.',
    simulate: 'Simular crédito',
  },
};
