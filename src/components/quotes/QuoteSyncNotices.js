// What offline work has left unsettled on a quote: unsent writes and unused signatures.
import Row from '../common/Row';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';
import UnusedSignatureNotice from './UnusedSignatureNotice';

const QuoteSyncNotices = ({ quote }) => (
  <>
    {quote.syncState && (
      <Row wraps>
        <SyncBadge record={quote} />
        {quote.status === 'draft' && quote.syncState === 'pending' && (
          <Text variant="secondary">to your team, not the customer</Text>
        )}
      </Row>
    )}
    {quote.signatures
      .filter(signature => signature.state !== 'accepted')
      .map(signature => (
        <UnusedSignatureNotice
          key={signature.id}
          quote={quote}
          signature={signature}
        />
      ))}
  </>
);

export default QuoteSyncNotices;
