// Writes a reply or a Team-only note. For a note, the field and the send button turn amber.
import { StyleSheet, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messages';
import { formatNumber } from '../../../domain/numbers';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useComposer } from '../../hooks/useComposer';
import { useQuickReplies } from '../../hooks/useQuickReplies';
import { isDraftBlank } from '../../services/messageDrafts';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoAttachments from '../photos/PhotoAttachments';
import MessageInput from './MessageInput';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;
const AUDIENCES = [
  { label: 'Customer', internal: false },
  { label: 'Team only', internal: true },
];

const MessageComposer = ({ thread }) => {
  const {
    draft,
    updateDraft,
    addPhotos,
    removePhoto,
    addQuickReply,
    sendDraft,
  } = useComposer(thread);
  const hasQuickReplies = useQuickReplies().length > 0;
  const bodyLength = draft.body.trim().length;

  return (
    <View style={styles.composer}>
      <Row>
        <Row
          wraps
          role="radiogroup"
          aria-label="Who sees it"
          style={styles.fill}
        >
          {AUDIENCES.map(({ label, internal }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              aria-checked={draft.internal === internal}
              isActive={draft.internal === internal}
              onPress={() => updateDraft({ internal })}
            />
          ))}
        </Row>
        {bodyLength > COUNTER_THRESHOLD && (
          <Text
            variant="caption"
            color={bodyLength > MAX_MESSAGE_LENGTH ? 'danger' : 'secondary'}
          >
            {formatNumber(bodyLength)} / {formatNumber(MAX_MESSAGE_LENGTH)}
          </Text>
        )}
        {hasQuickReplies && !draft.internal && (
          <IconButton
            icon="message-flash-outline"
            label="Quick replies"
            color="action"
            onPress={addQuickReply}
          />
        )}
      </Row>
      {draft.photos.length > 0 && (
        <PhotoAttachments photos={draft.photos} onRemove={removePhoto} />
      )}
      <Row style={styles.inputRow}>
        <MessageInput
          value={draft.body}
          isNote={draft.internal}
          onChangeText={body => updateDraft({ body })}
          onAddPhotos={addPhotos}
        />
        <IconButton
          icon={draft.internal ? 'send-lock' : 'send'}
          label={draft.internal ? 'Save note' : 'Send message'}
          color={draft.internal ? tones.amber.background : 'onFill'}
          disabled={isDraftBlank(draft)}
          onPress={sendDraft}
          style={[styles.sendButton, draft.internal && styles.noteButton]}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  // The chips' touch targets already leave a gap above them.
  composer: { marginTop: -spacing.sm, gap: spacing.sm },
  fill: { flex: 1 },
  inputRow: { alignItems: 'flex-end' },
  sendButton: { borderRadius: radii.pill, backgroundColor: colors.actionFill },
  noteButton: { backgroundColor: tones.amber.foreground },
});

export default MessageComposer;
