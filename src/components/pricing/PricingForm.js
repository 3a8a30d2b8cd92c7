// Edits the pricing defaults, the three tiers, the saved line items and the terms.
import isEqual from 'lodash-es/isEqual.js';
import pickBy from 'lodash-es/pickBy.js';
import { useState } from 'react';
import { formatNumber } from '../../../domain/numbers';
import { pricingSchema } from '../../../domain/priceBook';
import { TIER_LABELS, TIERS } from '../../../domain/quoteTiers';
import { validateInput } from '../../../domain/validation';
import { useForm } from '../../hooks/useForm';
import { useOnlineCall } from '../../hooks/useWrites';
import { showToast } from '../../services/feedback';
import { updatePricing } from '../../services/quoteService';
import Card from '../common/Card';
import Columns from '../common/Columns';
import FormScreen from '../forms/FormScreen';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import BelowFold from '../layout/BelowFold';
import LineItemsField from '../quotes/LineItemsField';
import ProductFields from '../quotes/ProductFields';

const PricingForm = ({ storedPricing, onSaved }) => {
  const callOnline = useOnlineCall();
  const [initialPricing] = useState(() =>
    validateInput(pricingSchema, storedPricing),
  );
  const form = useForm({
    schema: pricingSchema,
    initialValues: {
      ...initialPricing,
      taxPct: formatNumber(initialPricing.taxPct),
    },
    onSubmit: async pricing => {
      await callOnline(
        updatePricing,
        pickBy(pricing, (value, key) => !isEqual(value, initialPricing[key])),
      );
      showToast('Pricing saved');
      onSaved();
    },
  });

  return (
    <FormScreen
      form={form}
      title="Pricing"
      subtitle="For new quotes. Existing ones don’t change."
      submitLabel="Save pricing"
    >
      <Card title="Defaults">
        <TextField
          name="pricePerSquareDefault"
          label="Price per square"
          kind="money"
          hint="Used for any tier without its own price."
        />
        <Columns>
          <TextField
            name="wasteDefaultPct"
            label="Waste"
            kind="integer"
            suffix="%"
          />
          <TextField name="taxPct" label="Tax" kind="decimal" suffix="%" />
        </Columns>
        <Columns>
          <TextField
            name="depositPct"
            label="Deposit"
            kind="integer"
            suffix="%"
          />
          <TextField name="validDayCount" label="Days valid" kind="integer" />
        </Columns>
        <SwitchField
          name="roofTaxed"
          label="Tax the roof"
          detail="Each line item has its own switch"
        />
      </Card>
      <BelowFold>
        {TIERS.map(tier => (
          <Card key={tier} title={TIER_LABELS[tier]}>
            <TextField
              name={`tiers.${tier}.pricePerSquare`}
              label={`${TIER_LABELS[tier]} price per square`}
              kind="money"
              placeholder="Same as the default"
            />
            <ProductFields tier={tier} pathPrefix={`tiers.${tier}.`} />
          </Card>
        ))}
        <LineItemsField
          name="savedItems"
          title="Saved line items"
          emptyMessage="Save the items you quote often, and add them to a quote with one tap."
          suggestsSavedItems={false}
        />
        <Card title="Terms">
          <TextField
            name="terms"
            label="Terms"
            kind="multiline"
            hint="Printed on every quote, above the signature."
          />
          <TextField
            name="cancellationNotice"
            label="Cancellation notice"
            kind="multiline"
            hint="Printed in bold beside the signature. Check the wording that your state requires."
          />
        </Card>
      </BelowFold>
    </FormScreen>
  );
};

export default PricingForm;
