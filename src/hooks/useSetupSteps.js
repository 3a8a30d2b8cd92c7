// The steps of setting up a company. Each is done when its result is in the working set.
import { useCompany } from './useAccount';
import { useRecords } from './useRecords';

export const useSetupSteps = () => {
  const { hasIntakeKey } = useCompany();
  const hasWebsiteLead = useRecords('leads').some(
    lead => lead.source === 'website',
  );
  const teamSize = useRecords('users').length + useRecords('invites').length;
  return [
    {
      title: 'Set your prices',
      screenName: 'PricingSettings',
      isDone: useRecords('priceBooks').length > 0,
    },
    {
      title: 'Connect your website',
      screenName: 'WebsiteSettings',
      isDone: hasIntakeKey || hasWebsiteLead,
    },
    { title: 'Invite your team', screenName: 'Team', isDone: teamSize > 1 },
    {
      title: 'Import your contacts',
      screenName: 'Imports',
      isDone: useRecords('imports').some(({ status }) => status === 'done'),
    },
  ];
};
