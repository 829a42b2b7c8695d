export function createAccount(fields = {}) {
  return {
    id: 'account-1',
    full_name: 'Óscar Beltrán',
    phone: '+573000000017',
    email: 'oscar@example.com',
    id_type: 'CC',
    id_number: '1020304067',
    created_at: '2026-01-08T15:00:00Z',
    suspended_at: null,
    suspension_reason: '',
    ...fields,
  };
}

export function createAccountDetail(fields = {}) {
  return createAccount({
    role: 'user',
    partner_name: null,
    open_counts: { listings: 0, bids: 1, introductions: 0, questions: 1 },
    ...fields,
  });
}

export function createPartnerApplication(fields = {}) {
  return {
    id: 'application-1',
    kind: 'dealer',
    company_name: 'Autos del Valle',
    tax_id: '9001234568',
    city: { id: 2, name: 'Cali', department: 'Valle del Cauca' },
    message: '',
    status: 'pending',
    decision_reason: '',
    decided_at: null,
    created_at: '2026-01-08T15:00:00Z',
    applicant: createAccount(),
    ...fields,
  };
}

export function createPartner(fields = {}) {
  return {
    id: 'partner-1',
    kind: 'dealer',
    name: 'Autos del Valle',
    is_active: true,
    staff_count: 1,
    created_at: '2026-01-08T15:00:00Z',
    staff: [createAccount()],
    ...fields,
  };
}

export function createReport({ listing, ...fields } = {}) {
  return {
    id: 'report-1',
    category: 'fraud',
    details: 'Pide un anticipo.',
    status: 'open',
    decision_reason: '',
    decided_at: null,
    decided_by_name: null,
    created_at: '2026-01-08T15:00:00Z',
    reporter: createAccount({ id: 'account-2', full_name: 'Carolina Mejía' }),
    listing: {
      id: 'listing-1',
      title: 'Toyota Prado 2017',
      status: 'active',
      km: 89_000,
      city_name: 'Cúcuta',
      thumbnail_url: null,
      asking_price: 115_000_000,
      plate: 'DRY208',
      description: '',
      photos: [],
      seller: createAccount(),
      guide_price: 190_000_000,
      has_open_introduction: false,
      open_report_count: 1,
      ...listing,
    },
    ...fields,
  };
}

export function createSummary({ counts, setup } = {}) {
  return {
    pending_counts: {
      reports: 0,
      partner_applications: 0,
      consignments: 0,
      inquiries: 0,
      introductions: 0,
      lender_deliveries: 0,
      ...counts,
    },
    setup: {
      has_price_references: true,
      has_dealer: true,
      has_lender: true,
      has_current_usury_cap: true,
      ...setup,
    },
  };
}
