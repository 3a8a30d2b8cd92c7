// A title over a detail line, with an amount on the right. With `onPress` it is a control.
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const PriceLine = ({
  leading,
  title,
  detail,
  badges,
  amount,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.line} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <Text color="title">{title}</Text>
        <Row wraps style={styles.details}>
          <Text variant="secondary">{detail}</Text>
          {badges}
        </Row>
      </View>
      <Text>{formatMoney(amount)}</Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  details: { rowGap: 0 },
});

export default PriceLine;
