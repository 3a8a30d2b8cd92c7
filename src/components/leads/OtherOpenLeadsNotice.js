// Warns that a lead's contact has another open lead, so that two people do not work the same roof.
import { isLeadOpen } from '../../../domain/leads';
import { useContactMatches } from '../../hooks/useContactMatches';
import ContactMatchNotice from '../customers/ContactMatchNotice';

const OtherOpenLeadsNotice = ({ lead }) => {
  const { leads } = useContactMatches(lead);
  // Leads that staff have put under one customer are separate on purpose.
  const isPossibleDuplicate = other =>
    other.id !== lead.id &&
    isLeadOpen(other) &&
    !(lead.customerId && other.customerId === lead.customerId);
  return (
    isLeadOpen(lead) && (
      <ContactMatchNotice
        message="Another open lead has the same phone or e-mail."
        leads={leads.filter(isPossibleDuplicate)}
      />
    )
  );
};

export default OtherOpenLeadsNotice;
