// A job's change orders, newest first.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANGE_ORDER_SORT_KEYS } from '../../../domain/changeOrders';
import MoneyRow from '../../components/billing/MoneyRow';
import ChangeOrderStatusBadge from '../../components/changeOrders/ChangeOrderStatusBadge';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import RecordList from '../../components/common/RecordList';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import SyncBadge from '../../components/sync/SyncBadge';
import { spacing } from '../../constants/theme';
import { useRecordList } from '../../hooks/useRecordList';

const ChangeOrdersScreen = ({ job, navigation }) => {
  const jobId = job.id;
  const list = useRecordList('changeOrders', {
    params: { jobId },
    predicate: useCallback(changeOrder => changeOrder.jobId === jobId, [jobId]),
    sortKeys: CHANGE_ORDER_SORT_KEYS,
  });
  const openChangeOrder = ({ id }) =>
    navigation.navigate('ChangeOrderDetail', { changeOrderId: id });

  return (
    <StackScreen
      title="Change orders"
      subtitle={job.customerName}
      isScrollable={false}
      footer={
        <>
          <AmountRow
            isTotal
            label="Contract total"
            amount={job.contractTotal}
          />
          {job.status !== 'cancelled' && (
            <Button
              icon="plus"
              label="New change order"
              onPress={() => navigation.navigate('NewChangeOrder', { jobId })}
            />
          )}
        </>
      }
    >
      <RecordList
        list={list}
        ListHeaderComponent={<View style={styles.listHeader} />}
        emptyState={
          <EmptyState
            icon="file-edit-outline"
            title="No change orders"
            message="Found more work, or leaving some out? Price it and get it signed before you go on."
          />
        }
        renderRecord={changeOrder => (
          <Card onPress={() => openChangeOrder(changeOrder)}>
            <MoneyRow
              title={changeOrder.title}
              detail={changeOrder.number}
              amount={changeOrder.total}
              isStruckOut={changeOrder.status === 'withdrawn'}
            >
              <ChangeOrderStatusBadge status={changeOrder.status} />
              <SyncBadge record={changeOrder} />
            </MoneyRow>
          </Card>
        )}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  listHeader: { height: spacing.lg },
});

export default withJob(ChangeOrdersScreen, 'Change orders');
