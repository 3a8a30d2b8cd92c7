// Connects the company's website: the hosted form, who gets its leads, and the intake key.
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import EstimateFormCard from '../../components/website/EstimateFormCard';
import IntakeKeyCard from '../../components/website/IntakeKeyCard';
import LeadRoutingCard from '../../components/website/LeadRoutingCard';
import { useAccount, useSyncStatus } from '../../hooks/useAccount';
import { useCachedRecord } from '../../hooks/useRecords';

const WebsiteSettingsScreen = () => {
  const { companyId, synchronizer } = useAccount();
  const { error } = useSyncStatus();
  const settings = useCachedRecord('websiteSettings', companyId);
  const loadState = error ? (
    <ErrorState error={error} onRetry={synchronizer.sync} />
  ) : (
    <LoadingState />
  );

  return (
    <StackScreen title="Website">
      {settings ? (
        <>
          <EstimateFormCard formKey={settings.formKey} />
          <LeadRoutingCard settings={settings} />
          <IntakeKeyCard />
        </>
      ) : (
        loadState
      )}
    </StackScreen>
  );
};

export default WebsiteSettingsScreen;
