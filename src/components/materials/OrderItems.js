// The materials to order, each with its quantity.
import { formatQuantity } from '../../../domain/materials';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

const describeItem = ({ key, product, basis, quantity, calculatedQuantity }) =>
  [
    product,
    key && quantity !== calculatedQuantity
      ? `Changed from ${calculatedQuantity}`
      : basis,
  ]
    .filter(Boolean)
    .join('\n');

const OrderItems = ({ items }) => (
  <ListGroup caption="To order">
    {items.map((item, index) => (
      <ListRow
        key={item.key ?? index}
        title={item.description}
        detail={describeItem(item)}
        trailing={
          <Text variant="strong">
            {formatQuantity(item.quantity, item.unit)}
          </Text>
        }
      />
    ))}
  </ListGroup>
);

export default OrderItems;
