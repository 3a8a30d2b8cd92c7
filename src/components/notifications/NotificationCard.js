// A row of the notification list.
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../../domain/time';
import { colors, radii, spacing } from '../../constants/theme';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import NotificationIcon from './NotificationIcon';

const NotificationCard = ({ notification, isNew, now, onPress }) => {
  const { kind, title, body, createdAt } = notification;
  const age = formatAge(createdAt, now);
  return (
    <Card
      aria-label={[isNew && 'New', title, body, age].filter(Boolean).join('. ')}
      onPress={onPress}
      style={isNew && styles.newCard}
    >
      <Row gap="md" style={styles.content}>
        <NotificationIcon kind={kind} />
        <View style={styles.text}>
          <Row style={styles.content}>
            <Text variant="strong" style={styles.text}>
              {title}
            </Text>
            <Row gap="xs">
              {isNew && <View style={styles.newDot} />}
              <Text variant="secondary">{age}</Text>
            </Row>
          </Row>
          {body ? (
            <Text variant="secondary" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  newCard: { borderColor: colors.accent },
  content: { alignItems: 'flex-start' },
  text: { flex: 1 },
  newDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

export default NotificationCard;
