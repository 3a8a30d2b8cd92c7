// Switches the tiers that the enclosing quote form offers. A tier starts from the price book,
// and keeps what was typed for it while another one is showing.
import { useFormikContext } from 'formik';
import keyBy from 'lodash-es/keyBy.js';
import { useRef } from 'react';
import { getBookTierOption } from '../../domain/priceBook';
import {
  buildTierFields,
  listTierOptions,
  TIERS,
} from '../../domain/quoteTiers';
import { usePricing } from './usePricing';

export const useTierFields = () => {
  const { values, setValues } = useFormikContext();
  const pricing = usePricing();
  const typedOptionsByTier = useRef({});
  const options = listTierOptions(values);
  const isProposal = options.length > 1;

  const offerTiers = (tiers, mainTier) => {
    Object.assign(typedOptionsByTier.current, keyBy(options, 'tier'));
    const offeredOptions = tiers.map(
      tier =>
        typedOptionsByTier.current[tier] ?? getBookTierOption(pricing, tier),
    );
    setValues(current => ({
      ...current,
      ...buildTierFields(offeredOptions, mainTier),
    }));
  };

  const getPathPrefix = tier =>
    tier === values.tier
      ? ''
      : `alternatives[${values.alternatives.findIndex(option => option.tier === tier)}].`;

  return {
    isProposal,
    mainTier: values.tier,
    options: options.map(option => ({
      ...option,
      pathPrefix: getPathPrefix(option.tier),
    })),
    setMainTier: tier =>
      offerTiers(
        isProposal ? options.map(option => option.tier) : [tier],
        tier,
      ),
    setIsProposal: isOn =>
      offerTiers(isOn ? TIERS : [values.tier], values.tier),
  };
};
