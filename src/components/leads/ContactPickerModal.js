// Picks a lead or a customer by search, from the device when there is no signal.
import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_PICKER_WIDTH, spacing } from '../../constants/theme';
import { useCustomerList } from '../../hooks/useCustomerList';
import { useLeadList } from '../../hooks/useLeadList';
import { toOptions } from '../../utils/toOptions';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import ListToolbar from '../common/ListToolbar';
import RecordList from '../common/RecordList';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import Text from '../common/Text';
import CustomerCard from '../customers/CustomerCard';
import SearchInput from '../forms/SearchInput';
import LeadCard from './LeadCard';

const KIND_OPTIONS = toOptions({ leads: 'Leads', customers: 'Customers' });

/** Mount it to show it. `onPick` receives `{ lead }` or `{ customer }`, and the caller unmounts it. */
const ContactPickerModal = ({
  isLeadOnly = false,
  onPick,
  onAddLead,
  onClose,
}) => {
  const title = isLeadOnly ? 'Choose a lead' : 'Choose a lead or customer';
  const { top } = useSafeAreaInsets();
  const [q, setQuery] = useState('');
  const [chosenKind, setChosenKind] = useState(isLeadOnly ? 'leads' : null);
  const leadList = useLeadList(useMemo(() => ({ q }), [q]));
  const customerList = useCustomerList(q);
  const matchesOnlyCustomers =
    leadList.matchCount === 0 && customerList.matchCount > 0;
  const kind = chosenKind ?? (matchesOnlyCustomers ? 'customers' : 'leads');

  const addLead = () => {
    onClose();
    onAddLead();
  };

  const renderRecord = record =>
    kind === 'leads' ? (
      <LeadCard
        lead={record}
        now={leadList.now}
        onOpen={lead => onPick({ lead })}
      />
    ) : (
      <CustomerCard
        customer={record}
        onOpen={customer => onPick({ customer })}
      />
    );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <Row
            gap="xs"
            style={[styles.header, { paddingTop: top + spacing.sm }]}
          >
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {onAddLead && (
              <Button
                variant="text"
                icon="plus"
                label="New"
                aria-label="Add a new lead"
                onPress={addLead}
              />
            )}
          </Row>
          <ListToolbar
            search={
              <>
                <SearchInput
                  label="Search leads and customers"
                  placeholder="Name, phone or address"
                  value={q}
                  onChangeText={setQuery}
                />
                {!isLeadOnly && (
                  <SegmentedControl
                    label="Show"
                    value={kind}
                    options={KIND_OPTIONS}
                    onChange={setChosenKind}
                  />
                )}
              </>
            }
          />
          <RecordList
            key={kind}
            list={kind === 'leads' ? leadList : customerList}
            renderRecord={renderRecord}
            emptyState={
              <EmptyState
                icon="magnify"
                title={q ? `No ${kind} match` : `No ${kind} yet`}
                message={q && 'Try another name, phone or address.'}
                actionLabel="Add lead"
                onAction={onAddLead && addLead}
              />
            }
          />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PICKER_WIDTH,
    backgroundColor: colors.page,
  },
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
});

export default ContactPickerModal;
