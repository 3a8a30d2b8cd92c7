// Ways to reach the customer with a message whose e-mail failed or was never sent.
import { MAIL_FAILURE_MESSAGES } from '../../../domain/messages';
import { useAction } from '../../hooks/useAction';
import { useTextCustomer } from '../../hooks/useTextCustomer';
import { useOnlineCall } from '../../hooks/useWrites';
import { retryMessageMail } from '../../services/messageService';
import Button from '../common/Button';
import MessageActions from './MessageActions';

const MailActions = ({ message, contact }) => {
  const callOnline = useOnlineCall();
  const textCustomer = useTextCustomer();
  const [sendMail, isMailing] = useAction(() =>
    callOnline(retryMessageMail, message.id),
  );
  const [sendText] = useAction(() => textCustomer(contact, message));

  return (
    <MessageActions
      failureMessage={MAIL_FAILURE_MESSAGES[message.failureReason]}
    >
      {contact.email ? (
        <Button
          variant="text"
          label={message.isMailed ? 'Retry' : 'E-mail it'}
          isBusy={isMailing}
          onPress={sendMail}
        />
      ) : null}
      <Button
        variant="text"
        label={contact.phone ? 'Text it' : 'Share it'}
        onPress={sendText}
      />
    </MessageActions>
  );
};

export default MailActions;
