// When a quote was accepted, with its signature or a way to get one.
import { findSignature } from '../../../domain/quotes';
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import { useServerQuery } from '../../hooks/useServerQuery';
import { fetchQuoteSignature } from '../../services/quoteService';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import SignatureView from '../signatures/SignatureView';

const AcceptanceCard = ({ quote }) => {
  const { timeZone } = useCompany();
  const { startSigning } = useQuoteActions();
  const summary = findSignature(quote, 'accepted');
  // Only a signature that is still in the outbox has its strokes on the device.
  const { data: fetchedSignature } = useServerQuery({
    queryKey: ['quoteSignature', summary?.id],
    enabled: Boolean(summary) && !summary.strokes,
    staleTime: Infinity,
    fetchData: api => fetchQuoteSignature(api, quote.id, summary.id),
  });

  if (!summary) {
    return (
      <Card title="Accepted">
        <Text variant="secondary">
          Marked accepted {formatInstant(quote.acceptedAt, timeZone)}, with no
          signature.
        </Text>
        <Button
          label="Get a signature"
          icon="draw-pen"
          variant="secondary"
          onPress={() => startSigning(quote)}
        />
      </Card>
    );
  }
  const signature = fetchedSignature ?? summary;
  return (
    <Card title="Signed">
      {signature.strokes ? (
        <SignatureView signature={signature} />
      ) : (
        <Text variant="secondary">
          Signed by {signature.signerName},{' '}
          {formatInstant(signature.signedAt, timeZone)}
        </Text>
      )}
    </Card>
  );
};

export default AcceptanceCard;
