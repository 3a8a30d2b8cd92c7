// A search box with a clear button.
import IconButton from '../common/IconButton';
import Input from './Input';

const SearchInput = ({ value, onChangeText, ...inputProps }) => (
  <Input
    role="searchbox"
    icon="magnify"
    value={value}
    onChangeText={onChangeText}
    maxLength={200}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value ? (
        <IconButton
          icon="close"
          label="Clear search"
          color="secondary"
          onPress={() => onChangeText('')}
        />
      ) : null
    }
    {...inputProps}
  />
);

export default SearchInput;
