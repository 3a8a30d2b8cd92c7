// A contact's phone, e-mail and address. `action` sits beside the title, and children below.
import { StyleSheet } from 'react-native';
import { formatPhone } from '../../../domain/phones';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

const ContactCard = ({
  contact: { phone, email, address },
  title = 'Contact',
  action,
  children,
}) => {
  const lines = [
    { icon: 'phone-outline', text: phone && formatPhone(phone) },
    { icon: 'email-outline', text: email },
    { icon: 'map-marker-outline', text: address },
  ].filter(line => line.text);

  return (
    <Card title={title} action={action}>
      {lines.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} size={20} />
          <Text selectable style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
      {lines.length === 0 && (
        <Text variant="secondary">No phone, e-mail or address yet.</Text>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
});

export default ContactCard;
