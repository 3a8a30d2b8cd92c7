// Opens the conversation with a lead or a customer. It needs no connection.
import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy.js';
import { chooseOption } from '../services/feedback';
import { useAccount } from './useAccount';

// A customer has a thread for each of their leads, which the device may know only from a job.
const listThreadOptions = (records, customerId) => {
  const listOfCustomer = collectionName =>
    Object.values(records[collectionName] ?? {}).filter(
      record => record.customerId === customerId,
    );
  const options = ['threads', 'leads', 'jobs']
    .flatMap(listOfCustomer)
    .map(record => ({
      value: record.leadId ?? record.id,
      icon: 'message-text-outline',
      label: record.address || 'No address',
      detail: record.preview ?? record.issue,
    }));
  return uniqBy(options, 'value');
};

/** Returns `openThread({ leadId } | { customerId })`. It asks which project when a customer has several. */
export const useOpenThread = () => {
  const navigation = useNavigation();
  const { recordStore } = useAccount();

  const chooseThreadId = async customerId => {
    const options = listThreadOptions(recordStore.getState(), customerId);
    return options.length > 1
      ? chooseOption({ title: 'Which project is it about?', options })
      : (options[0]?.value ?? customerId);
  };

  return async ({ leadId, customerId }) => {
    const threadId = leadId ?? (await chooseThreadId(customerId));
    if (threadId) {
      navigation.navigate('Thread', { threadId });
    }
  };
};
