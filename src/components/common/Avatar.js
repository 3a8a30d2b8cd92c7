// A circle with a person's initials.
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../domain/names';
import { radii, tones } from '../../constants/theme';
import Text from './Text';

const Avatar = ({ name, size = 44 }) => (
  <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
    <Text
      variant={size < 40 ? 'caption' : 'strong'}
      allowFontScaling={false}
      style={styles.initials}
    >
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.blue.background,
  },
  initials: { color: tones.blue.foreground },
});

export default Avatar;
