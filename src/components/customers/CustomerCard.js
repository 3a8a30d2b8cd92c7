// A row of the customer list.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../../domain/phones';
import { spacing } from '../../constants/theme';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';

const CustomerCard = ({ customer, onOpen }) => {
  const { name, address, phone, email } = customer;
  const detailLines = [address, phone ? formatPhone(phone) : email].filter(
    Boolean,
  );
  return (
    <Card onPress={() => onOpen(customer)} style={styles.card}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {detailLines.map((line, index) => (
          <Text key={index} variant="secondary" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
      <SyncBadge record={customer} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default memo(CustomerCard);
