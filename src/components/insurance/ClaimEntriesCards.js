// A claim's supplements and the checks that the carrier has sent.
import { useNavigation } from '@react-navigation/native';
import {
  findCheckPayment,
  SUPPLEMENT_STATUS_LABELS,
} from '../../../domain/insuranceClaims';
import { formatDate } from '../../../domain/time';
import MoneyRow from '../billing/MoneyRow';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

const TONES_BY_STATUS = {
  requested: 'amber',
  approved: 'green',
  denied: 'red',
};

const ClaimEntriesCards = ({ claim, jobs }) => {
  const navigation = useNavigation();
  const openForm = (screenName, params) =>
    navigation.navigate(screenName, { leadId: claim.id, ...params });
  const renderAddButton = (label, screenName) => (
    <Button
      variant="text"
      icon="plus"
      label="Add"
      aria-label={label}
      onPress={() => openForm(screenName)}
    />
  );
  const isPaidToCompany = check => {
    const payment = findCheckPayment(check, jobs);
    return Boolean(payment) && !payment.voidedAt;
  };

  return (
    <>
      <Card
        title="Supplements"
        action={renderAddButton('Add supplement', 'SupplementForm')}
      >
        {claim.supplements.map(({ id, description, amount, status }) => (
          <MoneyRow
            key={id}
            title={description}
            amount={amount}
            isStruckOut={status === 'denied'}
            onPress={() => openForm('SupplementForm', { entryId: id })}
          >
            <Badge
              label={SUPPLEMENT_STATUS_LABELS[status]}
              tone={TONES_BY_STATUS[status]}
            />
          </MoneyRow>
        ))}
        {claim.supplements.length === 0 && (
          <Text variant="secondary">
            None yet. Add work that the adjuster’s estimate left out.
          </Text>
        )}
      </Card>
      <Card
        title="Checks from the carrier"
        action={renderAddButton('Add check', 'ClaimCheckForm')}
      >
        {claim.checks.map(check => (
          <MoneyRow
            key={check.id}
            title={`Check ${check.reference}`}
            detail={formatDate(check.receivedDate)}
            amount={check.amount}
            onPress={() => openForm('ClaimCheckForm', { entryId: check.id })}
          >
            {isPaidToCompany(check) && (
              <Badge tone="green" label="Recorded as a payment" />
            )}
          </MoneyRow>
        ))}
        {claim.checks.length === 0 && (
          <Text variant="secondary">None yet. Add each one as it arrives.</Text>
        )}
      </Card>
    </>
  );
};

export default ClaimEntriesCards;
