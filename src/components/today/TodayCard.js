// A card on Today, with an icon and a title. `isFilled` gives the solid blue look.
import { StyleSheet } from 'react-native';
import { colors, fonts, radii } from '../../constants/theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

const TodayCard = ({
  icon,
  title,
  isFilled = false,
  children,
  ...cardProps
}) => {
  const color = isFilled ? 'onFill' : 'action';
  return (
    <Card style={[styles.card, isFilled && styles.filled]} {...cardProps}>
      <Row>
        <Icon name={icon} color={color} />
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          color={color}
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.largeCard },
  filled: {
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
  title: { flex: 1, fontFamily: fonts.bold },
});

export default TodayCard;
