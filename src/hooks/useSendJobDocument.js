// Sends an invoice or a change order to the customer. With no e-mail address, the user hands its link on.
import { showToast } from '../services/feedback';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLinkHandOff } from './useLinkHandOff';
import { useOnlineCall } from './useWrites';

/** Returns `[sendDocument(record), isSending]`. `serviceFunction` is the service's send call. */
export const useSendJobDocument = (job, serviceFunction) => {
  const { outbox } = useAccount();
  const callOnline = useOnlineCall();
  const handOffLink = useLinkHandOff();

  return useAction(async record => {
    await outbox.waitUntilSent(record.id);
    const { url, isMailed, message } = await callOnline(
      serviceFunction,
      record,
    );
    if (isMailed) {
      showToast(`E-mailing it to ${job.customerName}`);
    } else {
      await handOffLink({
        url,
        phone: job.customerPhone,
        message: message.body,
      });
    }
  });
};
