// An icon over a label on a tint, for quick actions such as Call and Message.
import { StyleSheet } from 'react-native';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ActionTile = ({ icon, label, ...touchableProps }) => (
  <Touchable aria-label={label} style={styles.tile} {...touchableProps}>
    <Icon name={icon} color="action" />
    <Text variant="label" color="action" style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTint,
  },
  label: { fontFamily: fonts.semiBold, textAlign: 'center' },
});

export default ActionTile;
