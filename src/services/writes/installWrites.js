// Outbox write types for multi-day installs. A payload's `id` is the install's.
import union from 'lodash-es/union.js';
import { planInstallAppointments } from '../../../domain/installs';
import { insertAppointmentLocally } from '../localAppointments';
import { describeJob, markJobScheduledLocally } from './jobWrites';

const getLinkPath = ({ jobId }) => `/jobs/${jobId}`;

export const installWrites = {
  'install.book': {
    isCreate: true,
    describe: ({ jobId }, records) =>
      `Install days for ${describeJob(jobId, records)}`,
    getLinkPath,
    listDependencyIds: ({ jobId }) => [jobId],
    buildRequest: data => ({
      method: 'POST',
      url: `/jobs/${data.jobId}/installs`,
      data,
    }),
    applyLocally: (draft, install) => {
      planInstallAppointments(install, install.timeZone).forEach(fields =>
        insertAppointmentLocally(draft, fields),
      );
      draft.update('jobs', install.jobId, job => ({
        crewIds: union(job.crewIds, install.crewIds),
      }));
      markJobScheduledLocally(draft, install.jobId);
    },
  },

  'install.delay': {
    describe: ({ jobId }, records) =>
      `Rain delay for ${describeJob(jobId, records)}`,
    getLinkPath,
    listDependencyIds: ({ moves }) => moves.map(move => move.id),
    buildRequest: ({ id, jobId, ...data }) => ({
      method: 'POST',
      url: `/jobs/${jobId}/installs/${id}/delay`,
      data,
    }),
    applyLocally: (draft, { moves }) =>
      moves.forEach(({ id, previousStartAt, startAt, endAt }) =>
        draft.update('appointments', id, appointment =>
          appointment.startAt === previousStartAt
            ? {
                startAt,
                endAt,
                status: 'scheduled',
                version: appointment.version + 1,
              }
            : {},
        ),
      ),
  },

  'install.cancel': {
    describe: ({ jobId }, records) =>
      `Cancel the install days of ${describeJob(jobId, records)}`,
    getLinkPath,
    listDependencyIds: ({ appointmentIds }) => appointmentIds,
    buildRequest: ({ id, jobId, at, startsAfter }) => ({
      method: 'POST',
      url: `/jobs/${jobId}/installs/${id}/cancel`,
      data: { at, startsAfter },
    }),
    applyLocally: (draft, { appointmentIds }) =>
      appointmentIds.forEach(id =>
        draft.update('appointments', id, { status: 'cancelled' }),
      ),
  },
};
