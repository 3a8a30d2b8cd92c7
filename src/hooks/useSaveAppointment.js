// Saves the Appointment Editor, closes it, and makes the offers that follow.
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash-es/isEmpty.js';
import {
  isAppointmentOpen,
  needsOverlapCheck,
} from '../../domain/appointments';
import { formatInstant } from '../../domain/time';
import { showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { useCompany } from './useAccount';
import { useOfferAccess, useOfferVisitUpdate } from './useAppointmentOffers';
import { useSubmitBooking } from './useSubmitBooking';

/** The `parent` argument of both functions is the result of useLocalContact. */
export const useSaveAppointment = () => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const submitBooking = useSubmitBooking();
  const offerVisitUpdate = useOfferVisitUpdate();
  const offerAccess = useOfferAccess();

  const bookAppointment = async (fields, parent) => {
    const payload = {
      ...fields,
      id: createId(),
      contactName: parent.contact?.contactName,
    };
    if (await submitBooking('appointment.create', payload, [payload])) {
      navigation.goBack();
      showToast(`Booked for ${formatInstant(fields.startAt, timeZone)}`);
      // The message goes first: a member who hands over the lead can no longer send it.
      await offerVisitUpdate('booked', {
        ...fields,
        ...parent.contact,
        canMessage: Boolean(parent.contact),
      });
      await offerAccess(fields.assigneeId, parent);
    }
  };

  const editAppointment = async (appointment, changes, parent) => {
    const { id, installId, version } = appointment;
    const edited = { ...appointment, ...changes };
    const isSaved =
      isEmpty(changes) ||
      (await submitBooking(
        'appointment.update',
        { id, installId, version, changes },
        needsOverlapCheck(changes) ? [edited] : [],
      ));
    if (!isSaved) {
      return;
    }
    navigation.goBack();
    if (changes.startAt && isAppointmentOpen(edited)) {
      await offerVisitUpdate('moved', edited);
    }
    if (changes.assigneeId) {
      await offerAccess(changes.assigneeId, parent);
    }
  };

  return { bookAppointment, editAppointment };
};
