// The steps that the demo data is made of. Each goes through the real API, at the time set by `setAge`.
import deburr from 'lodash-es/deburr.js';
import { toTimeRange } from '../../../domain/scheduleTimes.js';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  toLocalDate,
} from '../../../domain/time.js';
import { createApiClient } from '../apiClient.js';
import { DEMO_TIME_ZONE, SAVED_ITEMS } from './demoCompany.js';
import { drawRoofPhoto } from './demoPhotos.js';

export const createDemoActions = async ({ serverUrl, clock, owner }) => {
  const startedAt = clock.now();
  const { intakeKey } = await owner.api.post('/company/intake-key');
  const getDate = dayOffset =>
    addDays(toLocalDate(startedAt, DEMO_TIME_ZONE), dayOffset);
  let contactCount = 0;

  const buildContact = ({ name, street, ...fields }) => {
    contactCount += 1;
    return {
      name,
      address: `${street}, Austin, TX`,
      phone: `512-555-01${10 + contactCount}`,
      email: `${deburr(name).toLowerCase().replace(/\W+/g, '.')}@example.com`,
      roofType: 'asphalt',
      ...fields,
    };
  };

  return {
    getDate,
    setAge: ({ days = 0, hours = 0 }) =>
      clock.setTime(
        addMilliseconds(startedAt, -days * DAY_MS - hours * HOUR_MS),
      ),
    addLead: (assignee, fields) =>
      owner.api.post('/leads', {
        ...buildContact(fields),
        assigneeId: assignee.id,
      }),
    postWebsiteRequest: fields =>
      createApiClient(serverUrl).post('/intake', buildContact(fields), {
        'x-intake-key': intakeKey,
      }),
    callLead: (user, lead) => user.api.post(`/leads/${lead.id}/calls`),
    sendMessage: (user, lead, body, options) =>
      user.api.post(`/threads/${lead.id}/messages`, { body, ...options }),

    receiveReply: async (lead, body) => {
      const { url } = await owner.api.post(`/threads/${lead.id}/links`);
      const response = await fetch(`${url}/messages`, {
        method: 'POST',
        body: new URLSearchParams({ body }),
      });
      if (!response.ok) {
        throw new Error(
          `The customer reply returned status ${response.status}`,
        );
      }
    },

    bookVisit: (assignee, lead, type, { dayOffset, ...times }) =>
      owner.api.post('/appointments', {
        leadId: lead.id,
        assigneeId: assignee.id,
        type,
        ...toTimeRange({ date: getDate(dayOffset), ...times }, DEMO_TIME_ZONE),
      }),

    draftQuote: (user, lead, fields) =>
      user.api.post('/quotes', {
        leadId: lead.id,
        footprintSqft: lead.footprintSqft,
        pitchRise: 6,
        lineItems: [
          SAVED_ITEMS.dumpster,
          SAVED_ITEMS.permit,
          SAVED_ITEMS.ridgeVent,
        ],
        notes:
          'Tear off to the deck. Install synthetic underlayment, drip edge, starter, shingles and ridge cap.',
        ...fields,
      }),

    addSharedPhoto: async (lead, { shingleColor, ...fields }) => {
      const form = new FormData();
      Object.entries({ ...fields, leadId: lead.id, purpose: 'site' }).forEach(
        ([name, value]) => form.append(name, value),
      );
      form.append(
        'file',
        new Blob([await drawRoofPhoto(shingleColor)]),
        'roof.jpg',
      );
      const { id } = await owner.api.post('/photos', form);
      await owner.api.patch(`/photos/${id}`, { isShared: true });
    },
  };
};
