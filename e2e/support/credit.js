import { randomUUID } from 'node:crypto';

import { callApi, createSession } from './api';

/** Creates a lender of its own with one advisor, and returns the advisor's session. */
export function createAdvisorSession(fullName) {
  const lenderName = `Banco Nogal ${randomUUID().slice(0, 4)}`;
  return createSession({
    full_name: fullName,
    phone: '+573005550101',
    role: 'advisor',
    partner_name: lenderName,
  });
}

/** Applies to the lenders of the `advisors` sessions only, which leaves seeded queues alone. */
export function submitApplication(session, advisors) {
  const body = {
    vehicle_price: 62_500_000,
    down_payment: 12_500_000,
    amount: 50_000_000,
    term_months: 60,
    employment: 'employee',
    monthly_income: 6_400_000,
    monthly_debts: 600_000,
    consent: true,
    consent_version: '2027-01',
    lender_ids: advisors.map((advisor) => advisor.user.partner.id),
  };
  return callApi('POST', '/credit/applications', { session, body });
}

export function findResponse(application, advisor) {
  return application.responses.find(({ lender }) => lender.id === advisor.user.partner.id);
}

export function sendFirstAnswer(advisor, application, answer) {
  return callApi('PUT', `/lender-responses/${findResponse(application, advisor).id}`, {
    session: advisor,
    body: { version: 1, ...answer },
  });
}

export function getLenderCard(page, advisor) {
  return page.getByRole('group', { name: advisor.user.partner.name, exact: true });
}
