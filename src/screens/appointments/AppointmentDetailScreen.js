// One appointment: when, where and with whom, and its status.
import { useNavigation } from '@react-navigation/native';
import {
  APPOINTMENT_STATUS_LABELS,
  APPOINTMENT_TYPE_LABELS,
  canEditAppointment,
  isAppointmentOpen,
} from '../../../domain/appointments';
import TimelineCard from '../../components/activity/TimelineCard';
import AppointmentParentButton from '../../components/appointments/AppointmentParentButton';
import AppointmentSiteCard from '../../components/appointments/AppointmentSiteCard';
import AppointmentSummaryCard from '../../components/appointments/AppointmentSummaryCard';
import NextStepButton from '../../components/appointments/NextStepButton';
import RainDelayButton from '../../components/appointments/RainDelayButton';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import SegmentedControl from '../../components/common/SegmentedControl';
import ContactCard from '../../components/customers/ContactCard';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAppointmentStatus } from '../../hooks/useAppointmentStatus';
import { useUnsentContactEdits } from '../../hooks/useLocalContact';
import { toOptions } from '../../utils/toOptions';

const STEP_OPTIONS = toOptions(APPOINTMENT_STATUS_LABELS).filter(
  option => option.value !== 'cancelled',
);

const AppointmentDetail = ({ record }) => {
  const appointment = { ...record, ...useUnsentContactEdits(record) };
  const { id: appointmentId, status, phone, email } = appointment;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const changeStatus = useAppointmentStatus(appointment);
  const canEdit = canEditAppointment(user, appointment);
  const isOpen = isAppointmentOpen(appointment);
  const hasNextStep =
    status === 'cancelled'
      ? canEdit
      : isOpen && appointment.assigneeId === user.id;

  return (
    <StackScreen
      title={appointment.contactName}
      subtitle={APPOINTMENT_TYPE_LABELS[appointment.type]}
      actions={
        canEdit &&
        status !== 'cancelled' && (
          <IconButton
            icon="pencil-outline"
            label="Edit appointment"
            onPress={() =>
              navigation.navigate('AppointmentEditor', { appointmentId })
            }
          />
        )
      }
      footer={
        hasNextStep && (
          <NextStepButton status={status} onChangeStatus={changeStatus} />
        )
      }
    >
      <TimeZoneNotice />
      <AppointmentSummaryCard appointment={appointment} />
      {canEdit && status !== 'cancelled' && (
        <SegmentedControl
          label="Status"
          value={status}
          options={STEP_OPTIONS}
          onChange={changeStatus}
        />
      )}
      <AppointmentSiteCard appointment={appointment} canEdit={canEdit} />
      {canEdit && (
        <ContactCard
          contact={{ phone, email }}
          action={<AppointmentParentButton appointment={appointment} />}
        />
      )}
      {isOpen && appointment.canOpenJob && appointment.installId ? (
        <RainDelayButton appointment={appointment} />
      ) : null}
      <TimelineCard collectionName="appointments" id={appointmentId} />
      {canEdit && isOpen && (
        <Button
          variant="dangerText"
          label="Cancel appointment"
          onPress={() => changeStatus('cancelled')}
        />
      )}
    </StackScreen>
  );
};

const AppointmentDetailScreen = ({ route }) => (
  <RecordLoader
    collectionName="appointments"
    id={route.params.appointmentId}
    title="Appointment"
  >
    {record => <AppointmentDetail record={record} />}
  </RecordLoader>
);

export default AppointmentDetailScreen;
