// Warns while the form's phone or e-mail is typed that a lead or customer already has it.
import { useField } from 'formik';
import { contactFields } from '../../../domain/leads';
import { parseOrNull } from '../../../domain/parseOrNull';
import { useContactMatches } from '../../hooks/useContactMatches';
import ContactMatchNotice from './ContactMatchNotice';

const DuplicateNotice = ({ name, noun, ownIds }) => {
  const [{ value }] = useField(name);
  const { leads, customers } = useContactMatches({
    [name]: parseOrNull(contactFields[name], value),
  });
  const isOtherRecord = ({ id, customerId }) =>
    !ownIds.some(ownId => ownId && [id, customerId].includes(ownId));
  return (
    <ContactMatchNotice
      message={`You already have someone with this ${noun}.`}
      customers={customers.filter(isOtherRecord)}
      leads={leads.filter(isOtherRecord)}
    />
  );
};

export default DuplicateNotice;
