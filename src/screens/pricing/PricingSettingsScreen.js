// The owner's pricing defaults and price book.
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import PricingForm from '../../components/pricing/PricingForm';
import { useAccount, useSyncStatus } from '../../hooks/useAccount';
import { usePricing, useQuoteTerms } from '../../hooks/usePricing';

const PricingSettingsScreen = ({ navigation }) => {
  const { synchronizer } = useAccount();
  const { hasSynced, error: syncError } = useSyncStatus();
  const { company, priceBook } = usePricing();
  const { record: terms, error: termsError } = useQuoteTerms(priceBook.termsId);
  if (hasSynced && terms) {
    return (
      <PricingForm
        storedPricing={{ ...company, ...priceBook, ...terms }}
        onSaved={navigation.goBack}
      />
    );
  }
  const error = termsError ?? syncError;
  return (
    <StackScreen title="Pricing">
      {error ? (
        <ErrorState error={error} onRetry={synchronizer.sync} />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
};

export default PricingSettingsScreen;
