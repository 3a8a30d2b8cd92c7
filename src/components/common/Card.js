// A white card with an optional title and title action. With `onPress` the whole card is a button.
import { StyleSheet, View } from 'react-native';
import { cardSurface, spacing } from '../../constants/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const Card = ({ title, action, style, children, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? (
        <Row wraps>
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
            style={styles.title}
          >
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
      ) : null}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: spacing.lg, gap: spacing.md },
  title: { flexGrow: 1, flexBasis: '40%' },
  // Keeps a full touch target without making the title row taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});

export default Card;
