// A ledger line: title, detail and badges on the left, the amount on the right. With `onPress` it is a button.
import { Children } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { fonts, spacing, TOUCH_TARGET } from '../../constants/theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const MoneyRow = ({
  title,
  detail,
  amount,
  isStruckOut = false,
  children,
  ...containerProps
}) => {
  const isButton = Boolean(containerProps.onPress);
  const Container = isButton ? Touchable : View;
  return (
    <Container
      style={[styles.row, isButton && styles.button]}
      {...containerProps}
    >
      <View style={styles.text}>
        <Text color="title" style={styles.title}>
          {title}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {Children.toArray(children).length > 0 && (
          <Row wraps gap="xs" style={styles.badges}>
            {children}
          </Row>
        )}
      </View>
      <Text
        variant="strong"
        color={isStruckOut ? 'secondary' : 'title'}
        style={isStruckOut && styles.struckOut}
      >
        {formatMoney(amount)}
      </Text>
      {isButton && <Icon name="chevron-right" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  button: { minHeight: TOUCH_TARGET },
  title: { fontFamily: fonts.medium },
  // With large text, the amount moves to its own line instead of breaking words.
  text: { flexGrow: 1, flexBasis: 92 * Math.min(PixelRatio.getFontScale(), 2) },
  badges: { marginTop: spacing.xs },
  struckOut: { textDecorationLine: 'line-through' },
});

export default MoneyRow;
