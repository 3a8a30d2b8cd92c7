// Horizontal bars, each of them a button.
import { StyleSheet, View } from 'react-native';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const BarChart = ({ summary, bars, color = 'accent', onOpenBar }) => (
  <View>
    <Text variant="secondary">{summary}</Text>
    {bars.map(bar => (
      <Touchable
        key={bar.key}
        aria-label={`${bar.label}: ${bar.value}`}
        style={styles.bar}
        onPress={() => onOpenBar(bar)}
      >
        <Row wraps gap="xs" style={styles.heading}>
          <Text variant="label" style={styles.label}>
            {bar.label}
          </Text>
          <Row gap="xs" style={styles.value}>
            <Text variant="label" color="title" style={styles.value}>
              {bar.value}
            </Text>
            <Icon name="chevron-right" size={18} />
          </Row>
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                width: `${100 * bar.fraction}%`,
                backgroundColor: colors[color],
              },
            ]}
          />
        </View>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET, paddingTop: spacing.md, gap: spacing.xs },
  heading: { justifyContent: 'flex-end' },
  // The value moves to its own line when it would leave the label less than this.
  label: { flexGrow: 1, flexBasis: '50%' },
  value: { flexShrink: 1 },
  track: { borderRadius: spacing.xs, backgroundColor: colors.surfaceMuted },
  fill: { height: spacing.md, borderRadius: spacing.xs },
});

export default BarChart;
