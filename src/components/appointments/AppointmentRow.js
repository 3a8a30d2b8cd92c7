// A row that opens an appointment. The left column shows its start in the two `leadingFormats`.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toZonedMoment } from '../../../domain/time';
import { colors, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import AppointmentBadges from './AppointmentBadges';

const TIME_FORMATS = ['h:mm', 'A'];

const AppointmentRow = ({
  appointment,
  leadingFormats = TIME_FORMATS,
  title = appointment.contactName,
  detail = appointment.address || 'No address yet',
}) => {
  const navigation = useNavigation();
  const start = toZonedMoment(appointment.startAt, useCompany().timeZone);
  const openAppointment = () =>
    navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
  return (
    <Touchable onPress={openAppointment} style={styles.row}>
      <View style={styles.leading}>
        <Text variant="strong">{start.format(leadingFormats[0])}</Text>
        <Text variant="secondary">{start.format(leadingFormats[1])}</Text>
      </View>
      <View style={styles.fill}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {detail}
        </Text>
        <AppointmentBadges appointment={appointment} />
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  leading: { minWidth: 56 },
  fill: { flex: 1 },
});

export default memo(AppointmentRow);
