// Adds a quick reply, or edits the one named by the `title` param.
import {
  PLACEHOLDER_LABELS,
  quickReplySchema,
} from '../../../domain/quickReplies';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useQuickReplies } from '../../hooks/useQuickReplies';
import { useOnlineCall } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import { saveMessageSettings } from '../../services/messageService';

const QuickReplyFormScreen = ({ navigation, route }) => {
  const editedTitle = route.params?.title;
  const callOnline = useOnlineCall();
  const replies = useQuickReplies();
  const editedReply = replies.find(({ title }) => title === editedTitle);

  const saveReplies = async quickReplies => {
    await callOnline(saveMessageSettings, { quickReplies });
    navigation.goBack();
  };

  const form = useForm({
    schema: quickReplySchema,
    initialValues: editedReply ?? { title: '', body: '' },
    onSubmit: fields =>
      saveReplies(
        editedReply
          ? replies.map(reply => (reply === editedReply ? fields : reply))
          : [...replies, fields],
      ),
  });

  const [deleteReply] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${editedTitle}”?`,
      message: 'It goes away for your whole team.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.resetForm();
      await saveReplies(replies.filter(reply => reply !== editedReply));
    }
  });

  return (
    <FormScreen
      title={editedTitle ? 'Edit quick reply' : 'New quick reply'}
      form={form}
    >
      <Card>
        <TextField name="title" label="Name" />
        <TextField name="body" label="Message" kind="multiline" />
      </Card>
      <ListGroup caption="Tap to add, filled in for you">
        {Object.entries(PLACEHOLDER_LABELS).map(([name, label]) => (
          <ListRow
            key={name}
            title={label}
            trailing={<Badge label={`{${name}}`} tone="blue" />}
            onPress={() =>
              form.setFieldValue('body', `${form.values.body}{${name}}`)
            }
          />
        ))}
      </ListGroup>
      {editedReply && (
        <Button
          variant="dangerText"
          label="Delete quick reply"
          onPress={deleteReply}
        />
      )}
    </FormScreen>
  );
};

export default QuickReplyFormScreen;
