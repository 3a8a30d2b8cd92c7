// An icon, a title, a detail line and a badge. With `onPress` it is a button, with a chevron unless `trailing` is given.
import { PixelRatio, StyleSheet, View } from 'react-native';
import { fonts, spacing, TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ListRow = ({
  icon,
  leading,
  title,
  detail,
  detailLineCount,
  badge,
  trailing,
  isDestructive = false,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron =
    trailing === undefined && Boolean(containerProps.onPress) && !isDestructive;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? (
        <Icon name={icon} color={isDestructive ? 'danger' : 'action'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <Text color={isDestructive ? 'danger' : 'title'} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // With large text, a wide `trailing` moves to its own line instead of breaking words.
  text: {
    flexGrow: 1,
    flexBasis: 92 * Math.min(PixelRatio.getFontScale(), 2),
    paddingVertical: 2,
  },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
  title: { fontFamily: fonts.medium },
});

export default ListRow;
