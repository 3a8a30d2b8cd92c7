// Hands a message and its link to the phone's SMS composer, share sheet or clipboard. The user
// sends it from there, so the app never reports it as delivered.
import { Linking, Platform } from 'react-native';
import { composeHandOffText } from '../../domain/messages';
import { showActionMenu, showToast } from '../services/feedback';
import { useCompany } from './useAccount';
import { useDevice } from './useDevice';

// The iOS Messages app expects `&` before the body; RFC 5724 and Android use `?`.
const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

const openSmsComposer = (phone, text) =>
  Linking.openURL(
    `sms:${phone}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(text)}`,
  ).catch(cause => {
    throw new Error('This device can’t send texts. Try Share.', { cause });
  });

/** Returns `handOffLink({ url, phone, message })`. With no `url`, it hands off the message alone. */
export const useLinkHandOff = () => {
  const { clipboard, share } = useDevice();
  const company = useCompany();

  return ({ url, phone, message }) => {
    const text = composeHandOffText({
      companyName: company.name,
      message,
      url,
    });
    return showActionMenu('Send it from your phone', [
      phone && {
        label: 'Send as a text',
        icon: 'message-arrow-right-outline',
        onPress: () => openSmsComposer(phone, text),
      },
      {
        label: 'Share',
        icon: 'share-variant-outline',
        onPress: () => share.shareText({ title: company.name, message: text }),
      },
      url && {
        label: 'Copy link',
        icon: 'content-copy',
        onPress: async () => {
          await clipboard.copyText(url);
          showToast('Link copied');
        },
      },
    ]);
  };
};
