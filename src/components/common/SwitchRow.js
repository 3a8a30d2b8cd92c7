// An on/off setting. The whole row is the control, so it is easy to hit with a glove.
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import ListRow from './ListRow';

const SwitchRow = ({ label, value, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-label={label}
    aria-checked={value}
    title={label}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.actionFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
});

export default SwitchRow;
