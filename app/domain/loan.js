import clamp from 'lodash/clamp';
import range from 'lodash/range';

/**
 * @typedef {object} Loan
 * @property {number} amount Whole pesos.
 * @property {number} termMonths
 * @property {number} monthlyRate A percentage: 1.5 is 1.5% M.V.
 */

export const LOAN_LIMITS = {
  amount: { min: 1_000_000, max: 500_000_000 },
  termMonths: { min: 12, max: 84 },
  monthlyRate: { min: 0, max: 5 },
};

/** The assumptions of every estimate that is made before a lender has answered. */
export const REFERENCE_LOAN = { amount: 50_000_000, termMonths: 60, monthlyRate: 1.5 };
const REFERENCE_DOWN_PAYMENT_PERCENTAGE = 20;

// Lenders commonly want all instalments within 30-40% of income.
const COMFORTABLE_DEBT_PERCENTAGE = 30;
const MAX_USUAL_DEBT_PERCENTAGE = 40;

/** @param {Loan} loan */
export function calculateInstalment({ amount, termMonths, monthlyRate }) {
  const rate = monthlyRate / 100;
  return Math.round(
    rate === 0 ? amount / termMonths : (amount * rate) / (1 - (1 + rate) ** -termMonths),
  );
}

/** @param {Loan} loan */
export function calculateTotalCost(loan) {
  return loan.monthlyRate === 0 ? loan.amount : calculateInstalment(loan) * loan.termMonths;
}

/** Returns the percentage, rounded to the two decimals in which the usury cap is published. */
export function calculateEffectiveAnnualRate(monthlyRate) {
  return Math.round(((1 + monthlyRate / 100) ** 12 - 1) * 10_000) / 100;
}

/**
 * Returns one row a month. Principal sums to the amount, and payments to the total cost.
 * @param {Loan} loan
 */
export function buildSchedule(loan) {
  return range(1, loan.termMonths + 1).map((month) => {
    const balance = calculateBalance(loan, month);
    const principal = calculateBalance(loan, month - 1) - balance;
    const payment = loan.monthlyRate === 0 ? principal : calculateInstalment(loan);
    return { month, payment, principal, interest: payment - principal, balance };
  });
}

function calculateBalance(loan, paidMonthCount) {
  if (paidMonthCount === loan.termMonths) return 0;
  if (loan.monthlyRate === 0) return loan.amount - calculateInstalment(loan) * paidMonthCount;
  const growth = 1 + loan.monthlyRate / 100;
  const paidShare = (growth ** paidMonthCount - 1) / (growth ** loan.termMonths - 1);
  return Math.round(loan.amount * (1 - paidShare));
}

/** Returns the reference loan for a vehicle, or null when its price is too low to finance. */
export function buildVehicleLoan(vehiclePrice) {
  if (vehiclePrice < LOAN_LIMITS.amount.min) return null;
  const amount = Math.round((vehiclePrice * (100 - REFERENCE_DOWN_PAYMENT_PERCENTAGE)) / 100);
  return {
    ...REFERENCE_LOAN,
    amount: clamp(amount, LOAN_LIMITS.amount.min, LOAN_LIMITS.amount.max),
  };
}

/** Returns the percentage of income that debts and the new instalment take, and its level. */
export function calculateDebtRatio({ monthlyIncome, monthlyDebts, instalment }) {
  const percentage = Math.round(((monthlyDebts + instalment) / monthlyIncome) * 100);
  if (percentage <= COMFORTABLE_DEBT_PERCENTAGE) return { percentage, level: 'low' };
  return { percentage, level: percentage <= MAX_USUAL_DEBT_PERCENTAGE ? 'medium' : 'high' };
}
