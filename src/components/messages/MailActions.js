// Ways to reach the customer with a message whose e-mail failed or was never sent.
import { MAIL_FAILURE_MESSAGES } from '../../../domain/messages';
import { useAction } from '../../hooks/useAction';
import { useTextCustomer } from '../../hooks/useTextCustomer';
import { useOnlineCall } from '../../hooks/useWrites';
import { retryMessageMail } from '../../services/messageService';
import Button from '../common/Button';
import MessageActions from './MessageActions';

const MailActions = ({ message, thread }) => {
  const callOnline = useOnlineCall();
  const textCustomer = useTextCustomer();
  const [sendMail, isMailing] = useAction(() =>
    callOnline(retryMessageMail, message.id),
  );
  const [sendText] = useAction(() =>
    textCustomer(thread, message.body, message.id),
  );

  return (
    <MessageActions
      failureMessage={MAIL_FAILURE_MESSAGES[message.failureReason]}
    >
      {thread.email ? (
        <Button
          variant="text"
          label={message.isMailed ? 'Retry' : 'E-mail it'}
          isBusy={isMailing}
          onPress={sendMail}
        />
      ) : null}
      <Button
        variant="text"
        label={thread.phone ? 'Text it' : 'Share it'}
        onPress={sendText}
      />
    </MessageActions>
  );
};

export default MailActions;
