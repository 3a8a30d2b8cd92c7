// Books or edits an appointment. Route params other than `appointmentId` prefill a new one.
import { APPOINTMENT_TYPE_LABELS } from '../../../domain/appointments';
import AppointmentContactField from '../../components/appointments/AppointmentContactField';
import TimeRangeFields from '../../components/appointments/TimeRangeFields';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import VersionConflictNotice from '../../components/appointments/VersionConflictNotice';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import { useAppointmentForm } from '../../hooks/useAppointmentForm';
import { useActiveUsers } from '../../hooks/useRecords';
import { toOptions, toUserOptions } from '../../utils/toOptions';

const TYPE_OPTIONS = toOptions(APPOINTMENT_TYPE_LABELS);

const AppointmentEditor = ({ appointment, defaults = {} }) => {
  const { form, contact, hasConflict, reloadAppointment } = useAppointmentForm(
    appointment,
    defaults,
  );
  const users = useActiveUsers();
  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      form={form}
      submitLabel="Save appointment"
      footer={
        hasConflict ? (
          <VersionConflictNotice onReload={reloadAppointment} />
        ) : undefined
      }
    >
      <TimeZoneNotice />
      <Card>
        <AppointmentContactField
          contact={contact}
          isLocked={Boolean(appointment || defaults.jobId)}
        />
        <Columns>
          <SelectField name="type" label="Type" options={TYPE_OPTIONS} />
          <SelectField
            name="assigneeId"
            label="Assignee"
            options={toUserOptions(users)}
          />
        </Columns>
      </Card>
      <Card>
        <DateTimeField name="date" label="Date" />
        <TimeRangeFields />
      </Card>
      <Card>
        <TextField
          name="notes"
          label="Notes"
          kind="multiline"
          placeholder="Gate code, ladder, dog in the yard"
        />
      </Card>
    </FormScreen>
  );
};

const AppointmentEditorScreen = ({ route: { params } }) =>
  params?.appointmentId ? (
    <RecordLoader
      collectionName="appointments"
      id={params.appointmentId}
      title="Edit appointment"
    >
      {appointment => <AppointmentEditor appointment={appointment} />}
    </RecordLoader>
  ) : (
    <AppointmentEditor defaults={params} />
  );

export default AppointmentEditorScreen;
