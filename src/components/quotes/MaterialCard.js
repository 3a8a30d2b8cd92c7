// The material tier and its price, or all three tiers as a proposal. `pricedProposal` is null
// unless the form is a proposal with a valid price.
import { Fragment, useState } from 'react';
import { formatMoney } from '../../../domain/numbers';
import {
  TIER_LABELS,
  tierOptionFields,
  TIERS,
} from '../../../domain/quoteTiers';
import { calculateQuote } from '../../../domain/quoteTotals';
import { useTierFields } from '../../hooks/useTierFields';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import { memoizeOnFields } from '../forms/memoizeOnFields';
import TextField from '../forms/TextField';
import ProductFields from './ProductFields';

const MaterialCard = ({ pricedProposal }) => {
  const { isProposal, mainTier, options, setMainTier, setIsProposal } =
    useTierFields();
  const [showsProducts, setShowsProducts] = useState(false);
  const choosableTiers = isProposal ? options.map(({ tier }) => tier) : TIERS;
  const totals = pricedProposal
    ? options.map(({ tier }) =>
        formatMoney(
          calculateQuote(pricedProposal, { tier, optionalIndexes: [] }).total,
        ),
      )
    : [];

  const renderOption = ({ tier, product, pathPrefix }, index) => (
    <Fragment key={tier}>
      <TextField
        name={`${pathPrefix}pricePerSquare`}
        label={
          isProposal
            ? `${TIER_LABELS[tier]} price per square`
            : 'Price per square'
        }
        kind="money"
        suffix={totals[index] && `${totals[index]} total`}
        hint={showsProducts ? null : product}
      />
      {showsProducts && <ProductFields tier={tier} pathPrefix={pathPrefix} />}
    </Fragment>
  );

  return (
    <Card
      title="Material"
      action={
        !showsProducts && (
          <Button
            label="Details"
            aria-label="Product and warranty details"
            variant="text"
            onPress={() => setShowsProducts(true)}
          />
        )
      }
    >
      {isProposal && <Text variant="label">You recommend</Text>}
      <SegmentedControl
        label={isProposal ? 'You recommend' : 'Material tier'}
        value={mainTier}
        options={choosableTiers.map(tier => ({
          value: tier,
          label: TIER_LABELS[tier],
        }))}
        onChange={setMainTier}
      />
      {options.map(renderOption)}
      {new Set(totals).size < totals.length && (
        <Notice
          tone="amber"
          message="Some options cost the same. Change their prices here, or once for all quotes in Settings."
        />
      )}
      <SwitchRow
        label="Offer good, better and best"
        value={isProposal}
        onChange={setIsProposal}
      />
    </Card>
  );
};

export default memoizeOnFields(MaterialCard, [
  ...Object.keys(tierOptionFields),
  'alternatives',
]);
