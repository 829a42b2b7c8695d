export const LENDERS = [
  { id: 'lender-1', name: 'Banco Ceiba' },
  { id: 'lender-2', name: 'Financiera Guadua' },
];

export function createLenderResponse(fields = {}) {
  return {
    id: 'response-1',
    lender: LENDERS[0],
    status: 'sent',
    advisor_name: null,
    advisor_phone: null,
    advisor_email: null,
    message: '',
    approved_amount: null,
    approved_monthly_rate: null,
    approved_term_months: null,
    can_be_chosen: false,
    is_chosen: false,
    is_withdrawn: false,
    replies: [],
    updated_at: '2027-01-08T15:00:00Z',
    ...fields,
  };
}

export function createApproval(fields = {}) {
  return createLenderResponse({
    status: 'approved',
    advisor_name: 'Camila Rojas',
    advisor_phone: '+573000000004',
    message: 'Llámame y agendamos la firma.',
    approved_amount: 50_000_000,
    approved_monthly_rate: 1.4,
    approved_term_months: 60,
    can_be_chosen: true,
    ...fields,
  });
}

export function createApplication(fields = {}) {
  return {
    id: 'application-1',
    status: 'open',
    vehicle_price: 62_500_000,
    down_payment: 12_500_000,
    amount: 50_000_000,
    term_months: 60,
    employment: 'employee',
    monthly_income: 6_400_000,
    monthly_debts: 600_000,
    consent_at: '2027-01-08T15:00:00Z',
    created_at: '2027-01-08T15:00:00Z',
    responses: [createLenderResponse()],
    ...fields,
  };
}
