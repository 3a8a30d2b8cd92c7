// What offline work has left unsettled on a quote: unsent writes and unused signatures.
import Row from '../common/Row';
import SyncBadge from '../sync/SyncBadge';
import UnusedSignatureNotice from './UnusedSignatureNotice';

const QuoteSyncNotices = ({ quote }) => (
  <>
    {quote.syncState && (
      <Row>
        <SyncBadge record={quote} />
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
