// The cards that other subjects add to Lead Detail.
import TimelineCard from '../activity/TimelineCard';
import AppointmentsCard from '../appointments/AppointmentsCard';
import FollowUpCard from '../followUps/FollowUpCard';
import InsuranceClaimCard from '../insurance/InsuranceClaimCard';
import SitePhotosCard from '../photos/SitePhotosCard';
import LeadQuotesCard from '../quotes/LeadQuotesCard';

const TIMELINE_SOURCES = ['quotes', 'appointments', 'followUps'];

const LeadWorkCards = ({ lead }) => (
  <>
    <LeadQuotesCard lead={lead} />
    <AppointmentsCard leadId={lead.id} />
    <FollowUpCard leadId={lead.id} />
    <SitePhotosCard leadId={lead.id} />
    <InsuranceClaimCard leadId={lead.id} />
    <TimelineCard
      collectionName="leads"
      id={lead.id}
      dependsOn={TIMELINE_SOURCES}
    />
  </>
);

export default LeadWorkCards;
