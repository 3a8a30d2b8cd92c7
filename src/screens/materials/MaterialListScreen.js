// What to order for a job, and whether the supplier has the list.
import { getJobDocumentFilename } from '../../../domain/jobDocuments';
import { LENGTH_LABELS } from '../../../domain/materialLists';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import OrderItems from '../../components/materials/OrderItems';
import OrderStatusNotice from '../../components/materials/OrderStatusNotice';
import SyncBadge from '../../components/sync/SyncBadge';
import { useAccount, useIsOwner } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useMaterialList } from '../../hooks/useMaterialList';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { getMaterialWriteId } from '../../services/writes/materialWrites';

const MaterialListScreen = ({ job, navigation }) => {
  const { outbox } = useAccount();
  const isOwner = useIsOwner();
  const openDocument = useOpenDocument();
  const { list, items } = useMaterialList(job);
  const hasItems = items.length > 0;
  const lacksLengths =
    Number(job.scope.squares) > 0 &&
    Object.keys(LENGTH_LABELS).every(name => list[name] === null);
  const openEditor = () =>
    navigation.navigate('MaterialListEditor', { jobId: job.id });
  const [openPdf, isOpeningPdf] = useAction(async () => {
    await outbox.waitUntilSent(getMaterialWriteId(job.id));
    await openDocument(
      `/jobs/${job.id}/materials/pdf`,
      getJobDocumentFilename(job, 'materials'),
    );
  });

  return (
    <StackScreen
      title="Material list"
      subtitle={job.customerName}
      actions={
        hasItems && (
          <Button
            label="PDF"
            icon="download-outline"
            variant="text"
            isBusy={isOpeningPdf}
            onPress={openPdf}
          />
        )
      }
      footer={
        hasItems && (
          <Columns>
            <Button
              label="Edit list"
              variant="secondary"
              onPress={openEditor}
            />
            {job.status !== 'cancelled' && (
              <Button
                label="E-mail supplier"
                onPress={() =>
                  navigation.navigate('MaterialOrder', { jobId: job.id })
                }
              />
            )}
          </Columns>
        )
      }
    >
      {list.syncState && (
        <Row>
          <SyncBadge record={list} />
        </Row>
      )}
      <OrderStatusNotice list={list} />
      {lacksLengths && (
        <Notice
          icon="ruler"
          message="Add eave, rake, ridge, hip and valley lengths to work out ice and water, starter, ridge cap and drip edge."
        >
          <Button
            label="Add lengths"
            variant="secondary"
            onPress={openEditor}
          />
        </Notice>
      )}
      {hasItems ? (
        <OrderItems items={items} />
      ) : (
        <EmptyState
          icon="package-variant-closed"
          title="Nothing on the list"
          message="Add what this job needs, then e-mail it to your supplier."
          actionLabel="Add materials"
          onAction={openEditor}
        />
      )}
      {isOwner && hasItems && !list.mailedCoverage && (
        <Button
          label="Change coverage figures"
          variant="text"
          onPress={() => navigation.navigate('MaterialCoverage')}
        />
      )}
    </StackScreen>
  );
};

export default withJob(MaterialListScreen, 'Material list');
