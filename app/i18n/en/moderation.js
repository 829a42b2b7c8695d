import { partnerTexts } from './moderationPartners';
import { reportTexts } from './moderationReports';

export const moderation = {
  ...partnerTexts,
  ...reportTexts,
  reason: 'Reason',
  account: {
    suspended: 'Account suspended',
    since: 'On Trato since',
    incompleteProfile: 'Profile not completed',
  },

  home: {
    total_zero: 'All caught up',
    total_one: '1 to do',
    total_other: '{{formattedCount}} to do',
    pendingHint: 'Waiting for your answer.',
    idleHint: 'We will tell you of new work.',
    queues: {
      reports: { title: 'Reports', subtitle: 'To review' },
      partner_applications: { title: 'Partners', subtitle: 'To approve' },
      consignments: { title: 'Consignment', subtitle: 'To decide' },
      inquiries: { title: 'Inquiries', subtitle: 'To answer' },
      introductions: { title: 'Introductions', subtitle: 'No contact yet' },
      lender_deliveries: { title: 'Credit', subtitle: 'Undelivered' },
    },
    setupTitle: 'Still to set up',
    setup: {
      has_price_references: {
        title: 'Load reference prices',
        subtitle: 'Without them the guide suggests no price.',
      },
      has_lender: {
        title: 'Approve a lender',
        subtitle: 'Without one, nobody can apply for credit.',
      },
      has_dealer: {
        title: 'Approve a dealer',
        subtitle: 'They make offers from day 60.',
      },
      has_current_usury_cap: {
        title: "Enter this month's usury cap",
        subtitle: 'To warn of illegal rates.',
      },
    },
    toolsTitle: 'Manage',
    tools: {
      OperatorAccounts: { title: 'Accounts', subtitle: 'Find, suspend and reactivate' },
      OperatorShowroom: { title: 'Showroom', subtitle: 'Order, remove and close sales' },
      OperatorCatalog: { title: 'Catalog', subtitle: 'Makes and models' },
      OperatorPriceReferences: {
        title: 'Reference prices',
        subtitle: 'The basis of the price guide',
      },
      OperatorRates: { title: 'Rates and fees', subtitle: 'Usury, transfer and withholding' },
    },
  },

  errors: {
    invalid_tax_id: 'A NIT has 9 digits, or 10 with its check digit.',
    already_staff: 'That account is already part of a team on Trato.',
    account_not_found: 'Nobody signs in to Trato with that. Ask them to sign in first.',
    user_suspended: 'That account is suspended. Lift the suspension first.',
    user_is_operator: 'An operator cannot be suspended.',
    partner_exists: 'A partner already has that name. Add this person to its team.',
    partner_inactive: 'This partner is deactivated. Reactivate it first.',
    plate_available: 'This plate is now free. Go back and publish your vehicle.',
  },
};
