// Every quote, newest first, with search and a status filter.
import { useState } from 'react';
import { QUOTE_STATUS_LABELS } from '../../../domain/quotes';
import EmptyState from '../../components/common/EmptyState';
import FilterChip from '../../components/common/FilterChip';
import IconButton from '../../components/common/IconButton';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import SearchInput from '../../components/forms/SearchInput';
import StackScreen from '../../components/layout/StackScreen';
import ContactPickerModal from '../../components/leads/ContactPickerModal';
import QuoteCard from '../../components/quotes/QuoteCard';
import { useQuoteList } from '../../hooks/useQuoteList';
import { toOptions } from '../../utils/toOptions';

const NO_FILTERS = { q: '', status: null };
const STATUS_OPTIONS = [
  { value: null, label: 'Any status' },
  ...toOptions(QUOTE_STATUS_LABELS),
];

const QuotesScreen = ({ navigation }) => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isPickingLead, setIsPickingLead] = useState(false);
  const list = useQuoteList(filters);
  const pickLead = () => setIsPickingLead(true);

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title="No quotes match"
      message="Try another search or status."
      actionLabel="Clear filters"
      onAction={() => setFilters(NO_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="file-document-outline"
      title="No quotes yet"
      message="Pick a lead, measure the roof and send a price."
      actionLabel="Create quote"
      onAction={pickLead}
    />
  );

  return (
    <StackScreen
      title="Quotes"
      isScrollable={false}
      actions={<IconButton icon="plus" label="New quote" onPress={pickLead} />}
    >
      <ListToolbar
        search={
          <SearchInput
            label="Search quotes"
            placeholder="Name, address or number"
            value={filters.q}
            onChangeText={q => setFilters({ ...filters, q })}
          />
        }
      >
        <FilterChip
          label="Status"
          value={filters.status}
          options={STATUS_OPTIONS}
          onChange={status => setFilters({ ...filters, status })}
        />
      </ListToolbar>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={quote => <QuoteCard quote={quote} />}
      />
      {isPickingLead && (
        <ContactPickerModal
          isLeadOnly
          onPick={({ lead }) => {
            setIsPickingLead(false);
            navigation.navigate('QuoteBuilder', { leadId: lead.id });
          }}
          onClose={() => setIsPickingLead(false)}
        />
      )}
    </StackScreen>
  );
};

export default QuotesScreen;
