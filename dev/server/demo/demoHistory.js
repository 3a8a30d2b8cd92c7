// The demo company's last two months: finished jobs and lost leads, so that reports have figures.
const CLOSED_LEADS = [
  {
    days: 66,
    seller: 'dana',
    name: 'Owen Pruitt',
    street: '41 Foothill Pl',
    source: 'referral',
    footprintSqft: 1850,
  },
  {
    days: 58,
    seller: 'sam',
    name: 'Carla Jennings',
    street: '903 Bluebonnet Ln',
    source: 'website',
    lostReason: 'Price too high',
  },
  {
    days: 51,
    seller: 'sam',
    name: 'José Muñoz',
    street: '88 Cañada Rd',
    source: 'website',
    footprintSqft: 2400,
  },
  {
    days: 40,
    seller: 'dana',
    name: 'Pete Lindqvist',
    street: '17 Heron Cove',
    source: 'phone',
    lostReason: 'Went with another roofer',
  },
  {
    days: 34,
    seller: 'dana',
    name: 'Thảo Nguyễn',
    street: '310 Bayou View',
    source: 'website',
    footprintSqft: 2150,
  },
  {
    days: 27,
    seller: 'sam',
    name: 'Gwen Abbott',
    street: '5220 Caliche Dr',
    source: 'phone',
    footprintSqft: 1600,
    isUnpaid: true,
  },
  {
    days: 20,
    seller: 'sam',
    name: 'Marcus Bell',
    street: '64 Live Oak Loop',
    source: 'website',
    lostReason: 'Price too high',
  },
];

const addFinishedJob = async (
  actions,
  owner,
  seller,
  lead,
  { days, isUnpaid },
) => {
  const quote = await actions.draftQuote(seller, lead);
  await seller.api.post(`/quotes/${quote.id}/accept`);
  const jobPath = `/jobs/${quote.id}`;
  await owner.api.post(`${jobPath}/payments`, {
    amount: '3000',
    method: 'check',
  });
  actions.setAge({ days: days - 9 });
  const { balance } = await owner.api.post(`${jobPath}/status`, {
    status: 'completed',
  });
  await owner.api.post(`${jobPath}/invoices`, {
    kind: 'final',
    amount: quote.total,
    dueDate: actions.getDate(19 - days),
  });
  if (!isUnpaid) {
    await owner.api.post(`${jobPath}/payments`, {
      amount: balance,
      method: 'check',
    });
  }
};

export const addDemoHistory = async (actions, staff) => {
  for (const [
    index,
    { days, seller, lostReason, isUnpaid, ...fields },
  ] of CLOSED_LEADS.entries()) {
    actions.setAge({ days });
    const lead = await actions.addLead(staff[seller], fields);
    actions.setAge({ days, hours: -0.2 * index });
    await actions.callLead(staff[seller], lead);
    actions.setAge({ days: days - 3 });
    if (lostReason) {
      await staff[seller].api.post(`/leads/${lead.id}/status`, {
        status: 'lost',
        lostReason,
      });
    } else {
      await addFinishedJob(actions, staff.dana, staff[seller], lead, {
        days,
        isUnpaid,
      });
    }
  }
};
