// The price book's items that match what has been typed, to add with one tap.
import { View } from 'react-native';
import { describeQuantity } from '../../../domain/quoteLineItems';
import { usePricing } from '../../hooks/usePricing';
import { chooseOption } from '../../services/feedback';
import ListRow from '../common/ListRow';

const MAX_SUGGESTION_COUNT = 3;

const SavedItemSuggestions = ({ query, onPick }) => {
  const words = query.toLowerCase().split(/\s+/);
  const matches = usePricing().priceBook.savedItems.filter(({ description }) =>
    words.every(word => description.toLowerCase().includes(word)),
  );

  const browseMatches = async () => {
    const index = await chooseOption({
      title: 'Price book',
      options: matches.map((item, value) => ({
        value,
        label: item.description,
        detail: describeQuantity(item),
      })),
    });
    if (index !== undefined) {
      onPick(matches[index]);
    }
  };

  return (
    matches.length > 0 && (
      <View>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((item, index) => (
          <ListRow
            key={index}
            icon="plus-circle-outline"
            title={item.description}
            detail={describeQuantity(item)}
            trailing={null}
            onPress={() => onPick(item)}
          />
        ))}
        {matches.length > MAX_SUGGESTION_COUNT && (
          <ListRow
            icon="book-open-variant-outline"
            title={`All ${matches.length} in the price book`}
            onPress={browseMatches}
          />
        )}
      </View>
    )
  );
};

export default SavedItemSuggestions;
