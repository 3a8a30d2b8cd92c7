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
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 3,
    borderColor: colors.actionFill,
    backgroundColor: colors.actionFill,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onFill },
});

export default SwitchRow;
