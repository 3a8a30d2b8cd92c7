// The user's appointments for today, in time order.
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { useAppointmentsBetween } from '../../hooks/useAppointments';
import AppointmentRow from '../appointments/AppointmentRow';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import TodayCard from './TodayCard';

const TodayAppointmentsCard = ({ today }) => {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { appointments, isLoading, error, retry } = useAppointmentsBetween(
    today,
    today,
  );
  const ownAppointments = appointments.filter(
    appointment => appointment.assigneeId === userId,
  );
  return (
    <TodayCard icon="calendar-today" title="Today’s appointments">
      {ownAppointments.map(appointment => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {isLoading && <LoadingState />}
      {error && <ErrorState error={error} onRetry={retry} />}
      {!isLoading && !error && ownAppointments.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title="No appointments today"
          actionLabel="Add appointment"
          onAction={() => navigation.navigate('AppointmentEditor')}
        />
      )}
    </TodayCard>
  );
};

export default TodayAppointmentsCard;
