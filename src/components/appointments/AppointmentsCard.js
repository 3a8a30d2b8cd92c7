// The appointments of a lead, a customer or a job: unfinished ones first, then the latest.
import { useNavigation } from '@react-navigation/native';
import findKey from 'lodash-es/findKey.js';
import partition from 'lodash-es/partition.js';
import { useState } from 'react';
import { isAppointmentOpen } from '../../../domain/appointments';
import { formatTimeRange } from '../../../domain/appointmentText';
import { useCompany } from '../../hooks/useAccount';
import { useAppointmentsOf } from '../../hooks/useAppointments';
import { useCachedRecord, useRecordsById } from '../../hooks/useRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import AppointmentLoadStatus from './AppointmentLoadStatus';
import AppointmentRow from './AppointmentRow';

const COLLAPSED_ROW_COUNT = 3;
const DATE_FORMATS = ['MMM D', 'ddd'];

const AppointmentsCard = ({ leadId, customerId, jobId }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const usersById = useRecordsById('users');
  const canBook = useCachedRecord('jobs', jobId)?.status !== 'cancelled';
  const [isExpanded, setIsExpanded] = useState(false);
  const parentKey = findKey({ jobId, leadId, customerId });
  const parentId = jobId ?? leadId ?? customerId;
  const result = useAppointmentsOf(parentKey, parentId);

  // A job shows its multi-day installs in InstallCard.
  const [open, closed] = partition(
    result.appointments.filter(({ installId }) => !(jobId && installId)),
    isAppointmentOpen,
  );
  const appointments = [...open, ...closed.reverse()];
  const visibleAppointments = isExpanded
    ? appointments
    : appointments.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card
      title="Appointments"
      action={
        canBook && (
          <Button
            variant="text"
            icon="plus"
            label="Add"
            aria-label="Add appointment"
            onPress={() =>
              navigation.navigate('AppointmentEditor', {
                [parentKey]: parentId,
              })
            }
          />
        )
      }
    >
      {visibleAppointments.map(appointment => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          leadingFormats={DATE_FORMATS}
          title={formatTimeRange(appointment, timeZone)}
          detail={usersById[appointment.assigneeId]?.name}
        />
      ))}
      {visibleAppointments.length < appointments.length && (
        <Button
          variant="text"
          label={`Show all ${appointments.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AppointmentLoadStatus
        result={result}
        isEmpty={appointments.length === 0}
        emptyMessage={
          result.appointments.length > 0
            ? 'Nothing besides the install.'
            : 'No visits booked.'
        }
      />
    </Card>
  );
};

export default AppointmentsCard;
