// A closed line item. It is memoized, so typing elsewhere in the form does not render it again.
import { memo } from 'react';
import { presentLineItem } from '../../../domain/quotePresentation';
import Badge from '../common/Badge';
import PriceLine from './PriceLine';

const LineItemRow = ({ item, index, onOpen }) => (
  <PriceLine
    {...presentLineItem(item)}
    badges={
      <>
        {item.optional && <Badge label="Optional" />}
        {!item.taxed && <Badge label="No tax" />}
      </>
    }
    onPress={() => onOpen(index)}
  />
);

export default memo(LineItemRow);
