// The demo company: its staff, profile and prices. All demo people and addresses are invented.
import { createApiClient } from '../apiClient.js';

export const DEMO_PASSWORD = 'ridge-and-valley';
export const DEMO_TIME_ZONE = 'America/Chicago';
export const DEMO_STAFF = {
  dana: { name: 'Dana Reyes', email: 'dana@example.com', title: 'owner' },
  sam: { name: 'Sam Whitlock', email: 'sam@example.com', title: 'estimator' },
  luis: { name: 'Luis Ortega', email: 'luis@example.com', title: 'crew lead' },
};

export const TIER_OPTIONS = {
  good: {
    pricePerSquare: '365',
    product: '3-tab shingle',
    warranty: '25-year materials, 2-year workmanship',
  },
  better: {
    pricePerSquare: '425',
    product: 'Architectural shingle',
    warranty: 'Lifetime materials, 10-year workmanship',
  },
  best: {
    pricePerSquare: '540',
    product: 'Class 4 impact-resistant shingle',
    warranty: 'Lifetime materials, 25-year workmanship',
  },
};

export const SAVED_ITEMS = {
  dumpster: {
    description: 'Dumpster and haul-off',
    qty: '1',
    unitPrice: '475',
  },
  permit: {
    description: 'City permit',
    qty: '1',
    unitPrice: '160',
    taxed: false,
  },
  ridgeVent: {
    description: 'Ridge vent',
    qty: '40',
    unit: 'ft',
    unitPrice: '9.50',
    optional: true,
  },
  decking: {
    description: 'Replace decking',
    qty: '4',
    unit: 'sheets',
    unitPrice: '85.50',
  },
  pipeBoot: {
    description: 'Pipe boot and flashing',
    qty: '3',
    unit: 'each',
    unitPrice: '145',
  },
};

const PRICING = {
  pricePerSquareDefault: '425',
  taxPct: '8.25',
  depositPct: 30,
  tiers: TIER_OPTIONS,
  savedItems: Object.values(SAVED_ITEMS),
  terms:
    'The deposit is due at signing and the balance on completion. Hidden damage is priced in a change order before we repair it. We sweep the site for nails at the end of each day.',
  cancellationNotice:
    'You may cancel this agreement at any time before midnight of the third business day after you sign it.',
};

/** Resolves to a signed-in `{ api, id }` for each key of DEMO_STAFF. */
export const createDemoCompany = async serverUrl => {
  const signUp = async registration => {
    const { token, user } = await createApiClient(serverUrl).post(
      '/auth/sign-up',
      { ...registration, password: DEMO_PASSWORD },
    );
    return { id: user.id, api: createApiClient(serverUrl, token) };
  };

  const dana = await signUp({
    ...DEMO_STAFF.dana,
    companyName: 'Reyes Roofing',
    timeZone: DEMO_TIME_ZONE,
  });
  await dana.api.patch('/company', {
    phone: '(512) 555-0100',
    address: '4100 Foundry Row, Austin, TX 78745',
    licenseNumber: '03-0421',
    isChecklistDismissed: true,
  });
  await dana.api.patch('/pricing', PRICING);

  const inviteMember = async member => {
    const { url } = await dana.api.post('/invites', { email: member.email });
    return signUp({ ...member, inviteToken: url.split('/').at(-1) });
  };
  return {
    dana,
    sam: await inviteMember(DEMO_STAFF.sam),
    luis: await inviteMember(DEMO_STAFF.luis),
  };
};
