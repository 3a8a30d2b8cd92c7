// What the customer reads besides the price: scope, validity, deposit, photos and terms.
import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useSharedPhotos } from '../../hooks/useSharedPhotos';
import { formatCount } from '../../utils/formatCount';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import DateTimeField from '../forms/DateTimeField';
import { memoizeOnFields } from '../forms/memoizeOnFields';
import TextField from '../forms/TextField';

const CustomerDetailsCard = ({ leadId, currentTermsId }) => {
  const navigation = useNavigation();
  const [{ value: termsId }, , { setValue: setTermsId }] = useField('termsId');
  const photoCount = useSharedPhotos(leadId).length;
  return (
    <Card title="For the customer">
      <TextField
        name="notes"
        label="Scope of work"
        kind="multiline"
        placeholder="Tear-off, underlayment, flashing, clean-up"
      />
      <Columns minColumnWidth={150}>
        <DateTimeField name="validUntil" label="Valid until" />
        <TextField
          name="depositPct"
          label="Deposit"
          kind="integer"
          suffix="%"
        />
      </Columns>
      <ListRow
        icon="image-multiple-outline"
        title="Photos"
        detail={
          photoCount > 0
            ? `${formatCount(photoCount, 'photo')} chosen for the customer`
            : 'Choose site photos to show with the quote'
        }
        onPress={() => navigation.navigate('SitePhotos', { leadId })}
      />
      {termsId !== currentTermsId && (
        <Notice message="Your company’s terms have changed since this quote was made.">
          <Button
            label="Use the new terms"
            variant="secondary"
            onPress={() => setTermsId(currentTermsId)}
          />
        </Notice>
      )}
    </Card>
  );
};

export default memoizeOnFields(CustomerDetailsCard, [
  'notes',
  'validUntil',
  'depositPct',
  'termsId',
]);
