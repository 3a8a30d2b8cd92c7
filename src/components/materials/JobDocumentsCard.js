// A job's work order for the crew, and its completion and warranty certificate for the customer.
import { ActivityIndicator, View } from 'react-native';
import {
  getJobDocumentFilename,
  selectCertificatePhotos,
} from '../../../domain/jobDocuments';
import { colors } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLinkHandOff } from '../../hooks/useLinkHandOff';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { useSitePhotos } from '../../hooks/useSitePhotos';
import { useOnlineCall } from '../../hooks/useWrites';
import { showActionMenu, showToast } from '../../services/feedback';
import { sendCertificate } from '../../services/materialService';
import { getMaterialWriteId } from '../../services/writes/materialWrites';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const describeCertificatePhotos = ({ before, after }) =>
  before.length + after.length > 0
    ? `Photos: ${before.length} before, ${after.length} after`
    : 'To add photos, show Before and After ones to the customer.';

const renderSpinner = isBusy =>
  isBusy ? (
    <ActivityIndicator aria-label="Loading" color={colors.action} />
  ) : undefined;

const JobDocumentsCard = ({ job }) => {
  const { outbox } = useAccount();
  const company = useCompany();
  const openDocument = useOpenDocument();
  const callOnline = useOnlineCall();
  const handOffLink = useLinkHandOff();
  const sharedPhotos = useSitePhotos(job.leadId).photos.filter(
    photo => photo.isShared,
  );
  const isCompleted = job.status === 'completed';

  // The server builds the documents, so it must first have what this device shows.
  const waitForWrites = recordIds =>
    Promise.all([job.id, ...recordIds].map(outbox.waitUntilSent));
  const waitForSharedPhotos = () =>
    waitForWrites(sharedPhotos.map(photo => photo.id));

  const [openWorkOrder, isOpeningWorkOrder] = useAction(async () => {
    await waitForWrites([getMaterialWriteId(job.id)]);
    await openDocument(
      `/jobs/${job.id}/work-order`,
      getJobDocumentFilename(job, 'workOrder'),
    );
  });
  const [openCertificate, isOpeningCertificate] = useAction(async () => {
    await waitForSharedPhotos();
    await openDocument(
      `/jobs/${job.id}/certificate`,
      getJobDocumentFilename(job, 'certificate'),
    );
  });
  const [sendToCustomer, isSending] = useAction(async () => {
    await waitForSharedPhotos();
    const { url, isMailed } = await callOnline(sendCertificate, job.id);
    if (isMailed) {
      showToast(`Certificate on its way to ${job.customerName}`);
    } else {
      await handOffLink({
        url,
        phone: job.customerPhone,
        message: `Your roof’s completion certificate from ${company.name}:`,
      });
    }
  });
  const showCertificateMenu = () =>
    showActionMenu('Completion certificate', [
      { label: 'Open PDF', icon: 'file-pdf-box', onPress: openCertificate },
      {
        label: 'Send to customer',
        icon: 'send-outline',
        onPress: sendToCustomer,
      },
    ]);

  return (
    <Card title="Documents">
      <View>
        <ListRow
          icon="clipboard-text-outline"
          title="Work order"
          detail="For the crew, with no prices"
          trailing={renderSpinner(isOpeningWorkOrder)}
          onPress={openWorkOrder}
        />
        <ListRow
          icon="certificate-outline"
          title="Completion certificate"
          detail={
            isCompleted
              ? describeCertificatePhotos(selectCertificatePhotos(sharedPhotos))
              : 'Ready when the job is completed'
          }
          trailing={renderSpinner(isOpeningCertificate || isSending)}
          onPress={isCompleted ? showCertificateMenu : undefined}
        />
      </View>
    </Card>
  );
};

export default JobDocumentsCard;
