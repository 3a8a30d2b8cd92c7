// One day of an install. With several people on it, a tap asks whose appointment to open.
import { useNavigation } from '@react-navigation/native';
import { APPOINTMENT_STATUS_LABELS } from '../../../domain/appointments';
import { formatTimeRange } from '../../../domain/appointmentText';
import { getFirstName } from '../../../domain/names';
import { formatDate } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useRecordsById } from '../../hooks/useRecords';
import { showActionMenu } from '../../services/feedback';
import ListRow from '../common/ListRow';
import SyncBadge from '../sync/SyncBadge';

const InstallDayRow = ({ day: { date, appointments }, dayNumber }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const usersById = useRecordsById('users');
  const title = `Day ${dayNumber} · ${formatDate(date, 'ddd, MMM D')}`;
  const isDone = appointments.every(({ status }) => status === 'completed');
  const unsentAppointment = appointments.find(({ syncState }) => syncState);

  const crewActions = appointments.map(({ id, assigneeId, status }) => ({
    label: usersById[assigneeId]?.name ?? '',
    detail: APPOINTMENT_STATUS_LABELS[status],
    icon: 'account-hard-hat-outline',
    onPress: () =>
      navigation.navigate('AppointmentDetail', { appointmentId: id }),
  }));
  const crewNames = crewActions.map(({ label }) => getFirstName(label)).sort();

  return (
    <ListRow
      icon={isDone ? 'check-circle' : 'calendar-blank-outline'}
      title={isDone ? `${title} · Done` : title}
      detail={`${formatTimeRange(appointments[0], timeZone)} · ${crewNames.join(', ')}`}
      trailing={unsentAppointment && <SyncBadge record={unsentAppointment} />}
      onPress={
        crewActions.length === 1
          ? crewActions[0].onPress
          : () => showActionMenu(title, crewActions)
      }
    />
  );
};

export default InstallDayRow;
