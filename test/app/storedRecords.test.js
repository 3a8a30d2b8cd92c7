// A device shows its stored records before it can sync, so they lack every field added since it stored
// them. The fixture holds a record of each collection as format 1 stored it. Never regenerate it.
import './device/nativeModules';
import { screen } from '@testing-library/react-native';
import keyBy from 'lodash-es/keyBy.js';
import mapValues from 'lodash-es/mapValues.js';
import DateTimeInput from '../../src/device/DateTimeInput';
import { createAccountStorage } from '../../src/services/accountStorage';
import { createRecordPersistence } from '../../src/services/sync/recordPersistence';
import fixture from '../fixtures/storedRecordsV1.json';
import { launchApp } from './support/launchApp';
import { createTestEnvironment } from './support/testDevice';

const { storedAt, account, linkParams, records } = fixture;

const createOfflineDevice = async () => {
  const { server, device } = await createTestEnvironment({
    remoteImages: { findSource: async url => ({ uri: url }) },
    DateTimeInput,
  });
  server.faults.isUnreachable = true;
  await device.tokenStore.saveToken('token');
  await device.storage.setItem('activeAccount', JSON.stringify(account));
  await createRecordPersistence(
    createAccountStorage(device.storage, account.user.id),
  ).save({
    cursor: '1',
    records: mapValues(records, list => keyBy(list, 'id')),
  });
  return device;
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(storedAt) });
  jest.spyOn(console, 'error').mockClear();
});

test.each([
  'appointments/:appointmentId',
  'change-orders/:changeOrderId',
  'claims/:leadId',
  'customers/:customerId',
  'inbox',
  'jobs/:jobId',
  'jobs/:jobId/billing',
  'jobs/:jobId/costs',
  'jobs/:jobId/materials',
  'leads/:leadId',
  'leads/:leadId/photos',
  'notifications',
  'quotes/:quoteId',
  'threads/:leadId',
])('%s opens offline from format 1 records', async path => {
  await launchApp(
    await createOfflineDevice(),
    path.replace(/:(\w+)/g, (match, name) => linkParams[name]),
  );
  expect(screen.queryAllByText(/Theo Brandt|Lone Oak/)).not.toHaveLength(0);
  expect(console.error).not.toHaveBeenCalled();
});
