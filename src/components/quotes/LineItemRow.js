// A closed line item. It is memoized, so typing elsewhere in the form does not render it again.
import { memo } from 'react';
import {
  calculateLineAmount,
  describeQuantity,
  listValidLineItems,
} from '../../../domain/quoteLineItems';
import Badge from '../common/Badge';
import PriceLine from './PriceLine';

const LineItemRow = ({ values, index, onOpen }) => {
  const [item] = listValidLineItems([values]);
  return (
    <PriceLine
      title={item.description}
      detail={describeQuantity(item)}
      amount={calculateLineAmount(item)}
      badges={
        <>
          {item.optional && <Badge label="Optional" />}
          {!item.taxed && <Badge label="No tax" />}
        </>
      }
      onPress={() => onOpen(index)}
    />
  );
};

export default memo(LineItemRow);
