// An appointment on the timeline or the week grid, tinted by its type.
import mapValues from 'lodash-es/mapValues.js';
import times from 'lodash-es/times.js';
import { StyleSheet, View } from 'react-native';
import { APPOINTMENT_TYPE_TONES } from '../../constants/appointmentTones';
import { fonts, radii, spacing, tones } from '../../constants/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const STATE_ICONS = {
  pending: 'clock-outline',
  failed: 'alert-circle-outline',
  en_route: 'car-pickup',
  on_site: 'home-map-marker',
  completed: 'check-circle',
};

const AppointmentBlock = ({
  appointment,
  detail,
  label,
  titleCount = 1,
  onOpen,
  style,
}) => {
  const { type, status, syncState, contactName } = appointment;
  const toneStyle = toneStyles[type];
  const icon = STATE_ICONS[syncState ?? status];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onOpen(appointment)}
      style={[styles.block, toneStyle.block, style]}
    >
      {times(titleCount, index => (
        <View key={index} style={titleCount > 1 && styles.section}>
          <Text
            variant="label"
            numberOfLines={1}
            style={[styles.name, toneStyle.text, icon && styles.besideIcon]}
          >
            {contactName}
          </Text>
          <Text
            variant="caption"
            numberOfLines={1}
            style={[styles.detail, toneStyle.text]}
          >
            {detail}
          </Text>
        </View>
      ))}
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={syncState === 'failed' ? 'danger' : toneStyle.text.color}
          style={styles.icon}
        />
      )}
    </Touchable>
  );
};

const toneStyles = mapValues(APPOINTMENT_TYPE_TONES, tone =>
  StyleSheet.create({
    block: {
      backgroundColor: tones[tone].background,
      borderLeftColor: tones[tone].foreground,
    },
    text: { color: tones[tone].foreground },
  }),
);

const styles = StyleSheet.create({
  block: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radii.field,
  },
  section: { flex: 1 },
  name: { fontFamily: fonts.semiBold },
  besideIcon: { marginRight: spacing.lg },
  detail: { fontFamily: fonts.regular },
  icon: { position: 'absolute', top: 6, right: spacing.xs },
});

export default AppointmentBlock;
