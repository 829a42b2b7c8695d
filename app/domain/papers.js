import { getBogotaDate } from './dates';

function getCertificateState(expiryDate) {
  if (expiryDate === null) return 'undeclared';
  return expiryDate >= getBogotaDate() ? 'clear' : 'problem';
}

function getDebtState(hasDebt) {
  if (hasDebt === null) return 'undeclared';
  return hasDebt ? 'problem' : 'clear';
}

/** Returns each paper's `{ name, state, expiryDate? }`; `state` is clear, problem or undeclared. */
export function listPapers(declaration) {
  const { soat_expires_on: soatDate, roadworthiness_expires_on: roadworthinessDate } = declaration;
  return [
    { name: 'soat', state: getCertificateState(soatDate), expiryDate: soatDate },
    {
      name: 'roadworthiness',
      state: getCertificateState(roadworthinessDate),
      expiryDate: roadworthinessDate,
    },
    { name: 'lien', state: getDebtState(declaration.has_lien) },
    { name: 'fines', state: getDebtState(declaration.has_unpaid_fines) },
    { name: 'taxes', state: getDebtState(declaration.has_unpaid_taxes) },
  ];
}
