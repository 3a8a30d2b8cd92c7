// The demo company's current week: an install under way, visits, open quotes and a hailstorm's requests.
import { toInstant } from '../../../domain/time.js';
import { DEMO_TIME_ZONE, SAVED_ITEMS, TIER_OPTIONS } from './demoCompany.js';

const addInsuranceInstall = async (actions, { dana, luis }) => {
  actions.setAge({ days: 9 });
  const lead = await actions.addLead(dana, {
    name: 'Priya Nair',
    street: '720 Juniper St',
    source: 'referral',
    footprintSqft: 2300,
    urgency: 'soon',
    stormDamage: true,
    insuranceClaim: true,
    issue:
      'Hail damage on the south and west slopes. The adjuster approved a full replacement.',
  });
  await actions.callLead(dana, lead);
  await actions.addSharedPhoto(lead, {
    shingleColor: '#57534e',
    stage: 'before',
    caption: 'Hail bruising on the south slope',
  });
  await dana.api.patch(`/insurance-claims/${lead.id}`, {
    carrier: 'Lone Oak Mutual',
    claimNumber: 'LO-48213',
    adjusterName: 'Ray Castillo',
    dateOfLoss: actions.getDate(-24),
    replacementCost: '13600',
    depreciation: '3100',
    deductible: '1500',
  });

  actions.setAge({ days: 6 });
  const quote = await actions.draftQuote(dana, lead);
  await dana.api.post(`/quotes/${quote.id}/send`);
  await dana.api.post(`/quotes/${quote.id}/accept`);
  const jobPath = `/jobs/${quote.id}`;
  await dana.api.post(`${jobPath}/invoices`, {
    kind: 'deposit',
    amount: '4100',
  });
  await dana.api.post(`${jobPath}/payments`, {
    amount: '4100',
    method: 'check',
    reference: '2217',
  });
  await dana.api.post(`/job-costs/${quote.id}/items`, {
    category: 'materials',
    description: 'Shingles and underlayment',
    amount: '4860.40',
  });
  await dana.api.post(`${jobPath}/installs`, {
    date: actions.getDate(0),
    dayCount: 2,
    workWeek: 'every_day',
    startTime: '08:00',
    endTime: '16:00',
    crewIds: [luis.id],
  });

  actions.setAge({ hours: 2 });
  await luis.api.post(`${jobPath}/status`, { status: 'in_progress' });
  await actions.sendMessage(
    luis,
    lead,
    'Soft decking by the chimney. Allow four sheets.',
    { internal: true },
  );
  await luis.api.post(`${jobPath}/change-orders`, {
    title: 'Rotten decking by the chimney',
    lineItems: [SAVED_ITEMS.decking],
  });
};

const addOpenProposal = async (actions, { dana }) => {
  actions.setAge({ days: 5 });
  const lead = await actions.addLead(dana, {
    name: 'Marisol Vega',
    street: '418 Pecan Hollow Dr',
    source: 'website',
    footprintSqft: 2000,
    urgency: 'soon',
    issue: 'The roof is 22 years old and the gutters are full of granules.',
  });
  await actions.sendMessage(
    dana,
    lead,
    'Thanks for getting in touch. I can look at it tomorrow at 9.',
  );
  const visit = await actions.bookVisit(dana, lead, 'inspection', {
    dayOffset: -4,
    startTime: '09:00',
    endTime: '10:00',
  });
  actions.setAge({ days: 3 });
  await dana.api.post(`/appointments/${visit.id}/status`, {
    status: 'completed',
  });
  await actions.addSharedPhoto(lead, {
    shingleColor: '#64748b',
    stage: 'inspection',
    caption: 'Granule loss above the garage',
  });
  const quote = await actions.draftQuote(dana, lead, {
    alternatives: ['good', 'best'].map(tier => ({
      tier,
      ...TIER_OPTIONS[tier],
    })),
  });
  await dana.api.post(`/quotes/${quote.id}/send`);
  await actions.bookVisit(dana, lead, 'follow_up', {
    dayOffset: 0,
    startTime: '08:30',
    endTime: '09:30',
  });
  actions.setAge({ hours: 1 });
  await actions.receiveReply(lead, 'Thanks! Could you start within two weeks?');
};

const addBookedVisits = async (actions, { dana, sam }) => {
  actions.setAge({ days: 2 });
  const theo = await actions.addLead(dana, {
    name: 'Theo Brandt',
    street: '92 Quarry Ridge Rd',
    source: 'referral',
    footprintSqft: 2000,
    urgency: 'soon',
    insuranceClaim: true,
    issue: 'Rental duplex with shingles lifting along the ridge.',
  });
  await actions.bookVisit(dana, theo, 'estimate', {
    dayOffset: 0,
    startTime: '11:00',
    endTime: '12:30',
  });
  await actions.sendMessage(
    dana,
    theo,
    'You’re on my schedule. Is there a gate code?',
  );

  const june = await actions.addLead(dana, {
    name: 'June Okafor',
    street: '1507 Larkspur Ln',
    source: 'phone',
    issue: 'A stain on the bathroom ceiling, under the vent pipes.',
  });
  await actions.bookVisit(dana, june, 'repair', {
    dayOffset: 0,
    startTime: '14:15',
    endTime: '15:15',
  });
  await actions.draftQuote(dana, june, {
    kind: 'repair',
    lineItems: [SAVED_ITEMS.pipeBoot],
    notes: 'Replace three cracked pipe boots.',
  });

  const renee = await actions.addLead(sam, {
    name: 'Renée O’Dell',
    street: '5 Piñon Way',
    source: 'website',
    roofType: 'flat',
    urgency: 'soon',
    issue: 'Ponding near the parapet.',
  });
  await actions.bookVisit(sam, renee, 'inspection', {
    dayOffset: 0,
    startTime: '10:00',
    endTime: '11:00',
  });
  await actions.bookVisit(sam, renee, 'estimate', {
    dayOffset: 3,
    startTime: '16:00',
    endTime: '17:00',
  });

  const hal = await actions.addLead(dana, {
    name: 'Hal Dunmore',
    street: '6 Sycamore Bend',
    source: 'phone',
    email: null,
    roofType: 'metal',
    issue: 'Thinking about standing seam next spring.',
  });
  await actions.callLead(dana, hal);
  await dana.api.post('/follow-ups', {
    leadId: hal.id,
    assigneeId: dana.id,
    note: 'Ask if he has picked a color.',
    dueAt: toInstant(actions.getDate(-1), '09:00', DEMO_TIME_ZONE),
  });

  actions.setAge({ hours: 4 });
  await actions.receiveReply(theo, 'It’s 4412. The tenant’s dog is friendly.');
};

const addStormRequests = async actions => {
  actions.setAge({ hours: 9 });
  await actions.postWebsiteRequest({
    name: 'Noor Haddad',
    street: '9 Creekside Trl',
    urgency: 'soon',
    stormDamage: true,
    issue: 'Found shingles in the yard after the wind.',
  });
  actions.setAge({ hours: 3 });
  await actions.postWebsiteRequest({
    name: 'Ines Carvalho',
    street: '2210 Mesa Verde Dr',
    urgency: 'emergency',
    stormDamage: true,
    issue:
      'Water is coming through the kitchen ceiling since last night’s hail.',
  });
  actions.setAge({ hours: 0.2 });
  await actions.postWebsiteRequest({
    name: 'Walter Ames',
    street: '77 Cottonwood Ct',
    urgency: 'emergency',
    stormDamage: true,
    insuranceClaim: true,
    footprintSqft: 2600,
    issue: 'A limb went through the roof over the garage.',
  });
};

export const addDemoWeek = async (actions, staff) => {
  for (const addScenario of [
    addInsuranceInstall,
    addOpenProposal,
    addBookedVisits,
    addStormRequests,
  ]) {
    await addScenario(actions, staff);
  }
};
