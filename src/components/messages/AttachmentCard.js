// The quote, invoice or other document in a message, with Copy and Share for its link.
import { StyleSheet, View } from 'react-native';
import { composeHandOffText } from '../../../domain/messages';
import { formatMoney } from '../../../domain/numbers';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { showToast } from '../../services/feedback';
import { createMessageLink } from '../../services/messageService';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Text from '../common/Text';

const AttachmentCard = ({ message }) => {
  const { kind, label, amount } = message.attachment;
  const amountText = amount && formatMoney(amount);
  // Only a quote's label is short enough to share a line with its amount.
  const isSingleLine = kind === 'quote';
  const { api } = useAccount();
  const company = useCompany();
  const { clipboard, share } = useDevice();
  const openAttachment = useOpenAttachment(message.attachment);

  const [copyLink] = useAction(async () => {
    await clipboard.copyText(await createMessageLink(api, message.id));
    showToast('Link copied');
  });

  const [shareLink] = useAction(async () => {
    const url = await createMessageLink(api, message.id);
    await share.shareText({
      title: label,
      message: composeHandOffText({
        companyName: company.name,
        message: message.body,
        url,
      }),
    });
  });

  return (
    <View style={styles.card}>
      <ListRow
        icon="file-document-outline"
        title={label}
        detail={isSingleLine ? null : amountText}
        trailing={isSingleLine && <Text variant="strong">{amountText}</Text>}
        onPress={openAttachment}
      />
      <Row wraps style={styles.actions}>
        <Button
          variant="text"
          icon="content-copy"
          label="Copy"
          aria-label={`Copy the link to ${label}`}
          onPress={copyLink}
        />
        <Button
          variant="text"
          icon="share-variant-outline"
          label="Share"
          aria-label={`Share the link to ${label}`}
          onPress={shareLink}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    minWidth: 220,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  actions: {
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default AttachmentCard;
