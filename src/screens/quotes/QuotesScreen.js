// Every quote, newest first, with search and a status filter.
import { useState } from 'react';
import { QUOTE_STATUS_LABELS } from '../../../domain/quotes';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import StatusFilteredList, {
  NO_FILTERS,
} from '../../components/common/StatusFilteredList';
import StackScreen from '../../components/layout/StackScreen';
import ContactPickerModal from '../../components/leads/ContactPickerModal';
import QuoteCard from '../../components/quotes/QuoteCard';
import { useQuoteList } from '../../hooks/useQuoteList';
import { toOptions } from '../../utils/toOptions';

const STATUS_OPTIONS = [
  { value: null, label: 'Any status' },
  ...toOptions(QUOTE_STATUS_LABELS),
];

const QuotesScreen = ({ navigation }) => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isPickingLead, setIsPickingLead] = useState(false);
  const list = useQuoteList(filters);
  const pickLead = () => setIsPickingLead(true);

  return (
    <StackScreen
      title="Quotes"
      isScrollable={false}
      actions={<IconButton icon="plus" label="New quote" onPress={pickLead} />}
    >
      <StatusFilteredList
        pluralNoun="quotes"
        searchPlaceholder="Name, address or number"
        filters={filters}
        onChangeFilters={setFilters}
        statusOptions={STATUS_OPTIONS}
        list={list}
        renderRecord={quote => <QuoteCard quote={quote} />}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            title="No quotes yet"
            message="Pick a lead, measure the roof and send a price."
            actionLabel="Create quote"
            onAction={pickLead}
          />
        }
      />
      {isPickingLead && (
        <ContactPickerModal
          isLeadOnly
          onPick={({ lead }) => {
            setIsPickingLead(false);
            navigation.navigate('QuoteBuilder', { leadId: lead.id });
          }}
          onAddLead={() =>
            navigation.navigate('LeadForm', { purpose: 'quote' })
          }
          onClose={() => setIsPickingLead(false)}
        />
      )}
    </StackScreen>
  );
};

export default QuotesScreen;
