// Edits an unsigned change order against the version that was opened.
import { useState } from 'react';
import { pickChangeOrderContent } from '../../../domain/changeOrders';
import { pickQuoteChanges } from '../../../domain/quoteSchema';
import ChangeOrderForm from '../../components/changeOrders/ChangeOrderForm';
import { withChangeOrder } from '../../components/jobs/withRecord';
import { useAccount } from '../../hooks/useAccount';
import { useSubmitWrite } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import { fetchRecord } from '../../services/recordService';

const ChangeOrderEditorScreen = ({ job, changeOrder, navigation }) => {
  const { api } = useAccount();
  const submitWrite = useSubmitWrite();
  const [original, setOriginal] = useState(changeOrder);
  const { id, version } = original;

  const offerReload = async error => {
    const shouldReload = await confirmAction({
      title: error.message,
      message: 'Reloading replaces what you typed with their version.',
      confirmLabel: 'Reload',
      cancelLabel: 'Keep editing',
    });
    if (shouldReload) {
      setOriginal(await fetchRecord(api, 'changeOrders', id));
    }
  };

  const saveChanges = async content => {
    const changes = pickQuoteChanges(original, content);
    try {
      if (Object.keys(changes).length > 0) {
        await submitWrite(
          'changeOrder.update',
          { id, version, changes },
          { waitForServer: true },
        );
      }
      navigation.goBack();
    } catch (error) {
      if (error.code !== 'stale_version') {
        throw error;
      }
      await offerReload(error);
    }
  };

  return (
    <ChangeOrderForm
      key={version}
      job={job}
      title="Edit change order"
      initialContent={pickChangeOrderContent(original)}
      onSave={saveChanges}
    />
  );
};

export default withChangeOrder(ChangeOrderEditorScreen, 'Edit change order');
