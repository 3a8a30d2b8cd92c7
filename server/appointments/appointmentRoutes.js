import { getRecord } from '../access/records.js';
import { listActivity } from '../activity/activity.js';
import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import appointmentCollection from './appointmentCollection.js';
import { createAppointment, updateAppointment } from './appointmentEdits.js';
import { placeAppointmentPin } from './appointmentPin.js';
import { listAppointments } from './appointmentQueries.js';
import { changeAppointmentStatus } from './appointmentStatus.js';
import { bookInstall } from './installBooking.js';
import { cancelInstall } from './jobAppointmentCancellation.js';
import { delayInstall } from './rainDelay.js';

const getAppointment = (context, { params }) =>
  getRecord(context, appointmentCollection, params.id);

const handleAppointmentWrite = write =>
  handleWrite((context, { params, body }) => write(context, params.id, body));

const handleInstallWrite = write =>
  handleWrite((context, { params, body }) =>
    write(context, { jobId: params.id, installId: params.installId }, body),
  );

export default async api => {
  api.get(
    '/appointments',
    handleRead((context, { query }) => listAppointments(context, query)),
  );
  api.post(
    '/appointments',
    handleCreate((context, { body }) => createAppointment(context, body)),
  );
  api.get('/appointments/:id', handleRead(getAppointment));
  api.patch('/appointments/:id', handleAppointmentWrite(updateAppointment));
  api.post(
    '/appointments/:id/status',
    handleAppointmentWrite(changeAppointmentStatus),
  );
  api.post(
    '/appointments/:id/pin',
    handleAppointmentWrite(placeAppointmentPin),
  );
  api.get(
    '/appointments/:id/activity',
    handleRead(async (context, request) =>
      listActivity(
        context,
        'appointment',
        await getAppointment(context, request),
        request.query,
      ),
    ),
  );
  api.post(
    '/jobs/:id/installs',
    handleCreate((context, { params, body }) =>
      bookInstall(context, params.id, body),
    ),
  );
  api.post(
    '/jobs/:id/installs/:installId/delay',
    handleInstallWrite(delayInstall),
  );
  api.post(
    '/jobs/:id/installs/:installId/cancel',
    handleInstallWrite(cancelInstall),
  );
};
