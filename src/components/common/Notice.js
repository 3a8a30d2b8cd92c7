// An inline message on a tint. Children, such as a button, go below the text.
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const Notice = ({
  message,
  tone = 'blue',
  icon = 'information-outline',
  children,
}) => {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Row>
        <Icon name={icon} size={20} color={foreground} />
        <Text variant="label" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.card },
  message: { flex: 1 },
});

export default Notice;
