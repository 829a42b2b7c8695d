const STEPS = [
  'registryCheck',
  'inspection',
  'policeCheck',
  'signing',
  'payment',
  'transferFiling',
  'handover',
  'transferRegistration',
];

export function createVehicleSummary(fields = {}) {
  return {
    id: 'listing-1',
    title: 'Nissan Kicks 2021',
    status: 'active',
    thumbnail_url: null,
    asking_price: 40_000_000,
    published_at: '2026-06-01T12:00:00Z',
    ...fields,
  };
}

export function createParty(fields = {}) {
  return {
    full_name: 'Andrés Muñoz',
    phone: '+573000000002',
    email: 'andres@example.com',
    city_name: 'Medellín',
    shares_id_number: false,
    id_type: null,
    id_number: null,
    ...fields,
  };
}

/** `rolesByStep` maps each completed step to the role that marked it. */
export function createChecklist(rolesByStep = {}) {
  return STEPS.map((step) => ({ step, completed_by: rolesByStep[step] ?? null }));
}

export function createIntroduction(fields = {}) {
  return {
    id: 'introduction-1',
    status: 'pending',
    amount: 38_000_000,
    created_at: '2026-06-05T12:00:00Z',
    role: 'seller',
    listing: createVehicleSummary({ status: 'offerAccepted' }),
    is_listing_reopenable: false,
    dealer_name: null,
    vehicle: { plate: 'JKL427', vehicle_type: 'car' },
    seller: createParty({ full_name: 'Laura Gómez', phone: '+573000000001', email: '' }),
    buyer: createParty(),
    checklist: createChecklist(),
    ...fields,
  };
}
