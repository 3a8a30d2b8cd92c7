// A loaded thread: header actions, conversation and composer.
import { formatPhone } from '../../../domain/phones';
import { useCallContact } from '../../hooks/useCallContact';
import { useMarkThreadRead } from '../../hooks/useMarkThreadRead';
import { useThreadMenu } from '../../hooks/useThreadMenu';
import IconButton from '../common/IconButton';
import StackScreen from '../layout/StackScreen';
import Conversation from './Conversation';
import MessageComposer from './MessageComposer';

const ThreadView = ({ thread }) => {
  const { name, address, phone } = thread;
  const callContact = useCallContact();
  const openMenu = useThreadMenu(thread);
  useMarkThreadRead(thread);

  return (
    <StackScreen
      title={name}
      subtitle={address || (phone && formatPhone(phone))}
      isScrollable={false}
      actions={
        <>
          {phone ? (
            <IconButton
              icon="phone-outline"
              label={`Call ${name}`}
              color="action"
              onPress={() => callContact(thread)}
            />
          ) : null}
          <IconButton
            icon="dots-vertical"
            label="Conversation options"
            onPress={openMenu}
          />
        </>
      }
      footer={<MessageComposer thread={thread} />}
    >
      <Conversation thread={thread} />
    </StackScreen>
  );
};

export default ThreadView;
