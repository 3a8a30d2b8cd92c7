// The contact fields of the lead and customer forms. Autofill is off: it would offer the user's own details.
import Card from '../common/Card';
import TextField from '../forms/TextField';
import DuplicateNotice from './DuplicateNotice';

/** `ownIds` are the lead and customer being edited, which are not duplicates. */
const ContactFields = ({ ownIds }) => (
  <Card title="Contact">
    <TextField name="name" label="Name" kind="name" autoComplete="off" />
    <TextField name="phone" label="Phone" kind="phone" autoComplete="off" />
    <DuplicateNotice name="phone" noun="phone" ownIds={ownIds} />
    <TextField name="email" label="E-mail" kind="email" autoComplete="off" />
    <DuplicateNotice name="email" noun="e-mail" ownIds={ownIds} />
    <TextField
      name="address"
      label="Address"
      kind="address"
      autoComplete="off"
    />
  </Card>
);

export default ContactFields;
