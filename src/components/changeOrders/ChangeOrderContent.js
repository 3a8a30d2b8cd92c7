// A change order as the customer reads it: why, photos, items and the effect on the contract.
import { presentChangeOrder } from '../../../domain/changeOrders';
import MoneyRow from '../billing/MoneyRow';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';
import Text from '../common/Text';
import PhotoGrid from '../photos/PhotoGrid';

const ChangeOrderContent = ({ job, changeOrder, children }) => {
  const { lines, totalRows } = presentChangeOrder(job, changeOrder);
  return (
    <>
      <Card title={changeOrder.title}>
        {children}
        {changeOrder.notes ? <Text>{changeOrder.notes}</Text> : null}
        <PhotoGrid photoIds={changeOrder.photoIds} />
        {lines.map((line, index) => (
          <MoneyRow key={index} {...line} />
        ))}
      </Card>
      <Card>
        {totalRows.map(row => (
          <AmountRow key={row.label} {...row} />
        ))}
      </Card>
    </>
  );
};

export default ChangeOrderContent;
