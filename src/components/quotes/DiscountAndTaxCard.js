// The quote's discount and tax.
import { useFormikContext } from 'formik';
import { parseTypedNumber } from '../../../domain/numbers';
import Card from '../common/Card';
import Columns from '../common/Columns';
import { memoizeOnFields } from '../forms/memoizeOnFields';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import DeductibleNotice from '../insurance/DeductibleNotice';

const isPositive = text => Boolean(parseTypedNumber(text)?.gt(0));

const DiscountAndTaxCard = ({ leadId }) => {
  const { values } = useFormikContext();
  return (
    <Card title="Discount and tax">
      <Columns>
        <TextField name="discount" label="Discount" kind="money" />
        <TextField name="taxPct" label="Tax" kind="decimal" suffix="%" />
      </Columns>
      {isPositive(values.discount) && <DeductibleNotice leadId={leadId} />}
      {isPositive(values.taxPct) && values.kind !== 'repair' && (
        <SwitchField name="roofTaxed" label="Tax the roof" />
      )}
    </Card>
  );
};

export default memoizeOnFields(DiscountAndTaxCard, [
  'discount',
  'taxPct',
  'roofTaxed',
  'kind',
]);
