// Search results, grouped by kind of record.
import {
  hasSearchResults,
  MAX_RESULTS_PER_COLLECTION,
} from '../../../domain/globalSearch';
import { JOB_STATUS_LABELS } from '../../../domain/jobs';
import { LEAD_STATUS_LABELS } from '../../../domain/leads';
import { formatMoney } from '../../../domain/numbers';
import { useGlobalSearch } from '../../hooks/useGlobalSearch';
import { useOpenPath } from '../../hooks/useOpenPath';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import Text from '../common/Text';
import SearchResultGroup from './SearchResultGroup';

const GROUPS = [
  {
    collectionName: 'leads',
    path: '/leads',
    caption: 'Leads',
    icon: 'account-outline',
    listFacts: lead => [LEAD_STATUS_LABELS[lead.status]],
  },
  {
    collectionName: 'customers',
    path: '/customers',
    caption: 'Customers',
    icon: 'home-account',
    listFacts: () => [],
  },
  {
    collectionName: 'quotes',
    path: '/quotes',
    caption: 'Quotes',
    icon: 'file-document-outline',
    listFacts: quote => [quote.number, formatMoney(quote.total)],
  },
  {
    collectionName: 'jobs',
    path: '/jobs',
    caption: 'Jobs',
    icon: 'hammer',
    listFacts: job => [
      JOB_STATUS_LABELS[job.status],
      ...job.invoices.map(invoice => invoice.number),
    ],
  },
  {
    collectionName: 'insuranceClaims',
    path: '/claims',
    caption: 'Insurance claims',
    icon: 'shield-home-outline',
    listFacts: claim => [claim.claimNumber, claim.carrier],
  },
];

const SearchResults = ({ query }) => {
  const openPath = useOpenPath();
  const search = useGlobalSearch(query);
  if (!search) {
    return (
      <EmptyState
        icon="magnify"
        title="Find anyone"
        message="Open or closed, by name, phone or address, or by a quote, invoice or claim number."
      />
    );
  }
  const { results, isApproximate, isLoading, error, retry } = search;
  const hasResults = hasSearchResults(results);
  const isOffline = error?.code === 'unreachable';

  return (
    <>
      {isOffline && (
        <Notice
          tone="gray"
          icon="cloud-off-outline"
          message="Offline: searching only what’s saved on this device."
        />
      )}
      {hasResults && isApproximate && (
        <Text variant="secondary">No exact match. These are close:</Text>
      )}
      {GROUPS.filter(group => results[group.collectionName].length > 0).map(
        (group, index) => (
          <SearchResultGroup
            key={group.collectionName}
            group={group}
            records={results[group.collectionName]}
            isBelowFold={index > 0}
            onOpenPath={openPath}
          />
        ),
      )}
      {Object.values(results).some(
        records => records.length >= MAX_RESULTS_PER_COLLECTION,
      ) && (
        <Text variant="secondary">
          These are the newest matches. Type more to narrow them down.
        </Text>
      )}
      {isLoading && <LoadingState size="small" />}
      {error && !isOffline ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        !hasResults &&
        !isLoading && (
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Try part of the name, street or phone number."
          />
        )
      )}
    </>
  );
};

export default SearchResults;
