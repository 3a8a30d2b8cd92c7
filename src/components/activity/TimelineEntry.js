// One timeline entry, with a blue left stripe.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstant } from '../../../domain/time';
import { colors, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import { useCachedRecord } from '../../hooks/useRecords';
import Text from '../common/Text';

// A job's history is read years later, for a warranty claim.
const TIME_FORMAT = 'MMM D, YYYY, h:mm A';

const TimelineEntry = ({ activity: { summary, details, actorId, at } }) => {
  const { timeZone } = useCompany();
  const actor = useCachedRecord('users', actorId);
  return (
    <View style={styles.entry}>
      <Text variant="label" color="title">
        {summary}
      </Text>
      {details.map(({ label, value }, index) => (
        <Text key={index} variant="secondary" color="body" selectable>
          {/[?:]$/.test(label) ? label : `${label}:`} {value}
        </Text>
      ))}
      <Text variant="secondary">
        {[formatInstant(at, timeZone, TIME_FORMAT), actor?.name]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  entry: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
});

export default memo(TimelineEntry);
