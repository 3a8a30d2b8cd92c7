// One search over leads, customers, quotes, jobs and claims.
import { useState } from 'react';
import SearchInput from '../../components/forms/SearchInput';
import StackScreen from '../../components/layout/StackScreen';
import SearchResults from '../../components/search/SearchResults';

const SearchScreen = () => {
  const [text, setText] = useState('');
  return (
    <StackScreen title="Search">
      <SearchInput
        autoFocus
        label="Search everything"
        placeholder="Name, address or number"
        value={text}
        onChangeText={setText}
      />
      <SearchResults query={text.trim()} />
    </StackScreen>
  );
};

export default SearchScreen;
