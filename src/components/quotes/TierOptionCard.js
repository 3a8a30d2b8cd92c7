// One tier of a proposal, as a radio button.
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { colors, radii, spacing } from '../../constants/theme';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const TierOptionCard = ({ option, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={option.isSelected}
    onPress={onPress}
    style={[styles.card, option.isSelected && styles.selected]}
  >
    <Row wraps>
      <Icon
        name={option.isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color="action"
      />
      <Text variant="heading">{option.label}</Text>
      <Text variant="heading" style={styles.total}>
        {formatMoney(option.total)}
      </Text>
    </Row>
    {option.product ? <Text>{option.product}</Text> : null}
    {option.warranty ? (
      <Text variant="secondary">Warranty: {option.warranty}</Text>
    ) : null}
    {option.isRecommended && (
      <Row>
        <Badge label="Recommended" tone="blue" />
      </Row>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.surfaceTint },
  total: { marginLeft: 'auto' },
});

export default TierOptionCard;
