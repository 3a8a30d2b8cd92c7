// The tiers and optional items to choose from. `view` comes from presentQuote.
import sortBy from 'lodash-es/sortBy.js';
import xor from 'lodash-es/xor.js';
import Card from '../common/Card';
import Icon from '../common/Icon';
import PriceLine from './PriceLine';
import TierOptionCard from './TierOptionCard';

const QuoteChoices = ({ view, selection, onChange }) => {
  const toggleItem = index =>
    onChange({
      ...selection,
      optionalIndexes: sortBy(xor(selection.optionalIndexes, [index])),
    });
  return (
    <>
      {view.tierOptions.length > 0 && (
        <Card title="Roof options">
          {view.tierOptions.map(option => (
            <TierOptionCard
              key={option.tier}
              option={option}
              onPress={() => onChange({ ...selection, tier: option.tier })}
            />
          ))}
        </Card>
      )}
      {view.optionalItems.length > 0 && (
        <Card title="Optional extras">
          {view.optionalItems.map(({ index, isSelected, ...line }) => (
            <PriceLine
              key={index}
              {...line}
              role="checkbox"
              aria-checked={isSelected}
              leading={
                <Icon
                  name={
                    isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'
                  }
                  size={28}
                  color="action"
                />
              }
              onPress={() => toggleItem(index)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

export default QuoteChoices;
