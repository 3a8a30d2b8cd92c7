// Records the customer's answer. Each button saves the form first.
import { memo } from 'react';
import { formatInstant } from '../../../domain/time';
import { useAcceptQuote } from '../../hooks/useAcceptQuote';
import { useCompany } from '../../hooks/useAccount';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import ActionTile from '../common/ActionTile';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Text from '../common/Text';

const QuoteAnswerCard = ({ quote, saveQuote, isSaving }) => {
  const { timeZone } = useCompany();
  const { startSigning, askToDecline } = useQuoteActions();
  const { askToAcceptQuote } = useAcceptQuote();
  return (
    <Card title="Customer’s answer">
      {quote?.status === 'sent' && (
        <Text variant="secondary">
          Sent {formatInstant(quote.sentAt, timeZone)}
        </Text>
      )}
      <Columns minColumnWidth={88} gap="sm">
        <ActionTile
          icon="draw-pen"
          label="Sign in person"
          disabled={isSaving}
          onPress={() => saveQuote(startSigning)}
        />
        <ActionTile
          icon="check-circle-outline"
          label="Mark Accepted"
          disabled={isSaving}
          onPress={() => saveQuote(askToAcceptQuote)}
        />
        {quote?.status !== 'declined' && (
          <ActionTile
            icon="close-circle-outline"
            label="Mark Declined"
            disabled={isSaving}
            onPress={() => saveQuote(askToDecline)}
          />
        )}
      </Columns>
    </Card>
  );
};

export default memo(QuoteAnswerCard);
