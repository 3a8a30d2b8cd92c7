// The hosted estimate form: its link, its embed code, and the webhook address that shares its key.
import { Linking } from 'react-native';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useOnlineCall } from '../../hooks/useWrites';
import { API_PATH } from '../../services/apiClient';
import { confirmAction, showToast } from '../../services/feedback';
import { regenerateFormKey } from '../../services/websiteService';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Text from '../common/Text';
import CopyableValue from './CopyableValue';

// A frame taller than the window would leave the receipt, or an error, scrolled out of sight.
const buildEmbedCode = formUrl =>
  `<iframe src="${formUrl}" title="Request an estimate" style="width:100%;height:85vh;border:0"></iframe>`;

const EstimateFormCard = ({ formKey }) => {
  const { serverUrl, share } = useDevice();
  const company = useCompany();
  const callOnline = useOnlineCall();
  const formUrl = `${serverUrl}/estimate/${formKey}`;

  const [openForm] = useAction(() => Linking.openURL(formUrl));
  const [shareForm] = useAction(() =>
    share.shareText({
      title: company.name,
      message: `Request a roof estimate from ${company.name}: ${formUrl}`,
    }),
  );
  const [replaceLink, isReplacing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Replace the form link?',
      message:
        'The current link, embed code and webhook address stop working at once. Put the new ones on your website.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) {
      await callOnline(regenerateFormKey);
      showToast('New link ready. Update your website.');
    }
  });

  return (
    <Card title="Estimate form">
      <Text variant="secondary">
        A ready form under your name, with photos. Each request lands in Leads,
        already scored.
      </Text>
      <CopyableValue label="Form link" value={formUrl} />
      <Columns>
        <Button
          variant="secondary"
          icon="open-in-new"
          label="Open"
          aria-label="Open form"
          onPress={openForm}
        />
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label="Share"
          aria-label="Share form"
          onPress={shareForm}
        />
      </Columns>
      <CopyableValue
        label="Embed code"
        value={buildEmbedCode(formUrl)}
        hint="Paste it into an HTML block on your website."
      />
      <CopyableValue
        label="Webhook address"
        value={`${serverUrl}${API_PATH}/intake?key=${formKey}`}
        hint="Already have a form? Have it send its answers here."
      />
      <Button
        variant="dangerText"
        label="Replace link"
        isBusy={isReplacing}
        onPress={replaceLink}
      />
    </Card>
  );
};

export default EstimateFormCard;
