// Downloads everything the company has as a ZIP of spreadsheets and photos.
import { useState } from 'react';
import { buildExportFilename } from '../../../domain/company';
import { formatNumber } from '../../../domain/numbers';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import LabeledValue from '../../components/common/LabeledValue';
import QueryLoader from '../../components/common/QueryLoader';
import Text from '../../components/common/Text';
import StackScreen from '../../components/layout/StackScreen';
import DownloadProgress from '../../components/settings/DownloadProgress';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useServerQuery } from '../../hooks/useServerQuery';
import {
  describeExportDownload,
  fetchExportSummary,
} from '../../services/companyService';
import { showToast } from '../../services/feedback';
import { formatByteCount } from '../../utils/formatByteCount';

const ExportScreen = () => {
  const { api } = useAccount();
  const company = useCompany();
  const { downloads } = useDevice();
  const query = useServerQuery({
    queryKey: ['exportSummary'],
    fetchData: fetchExportSummary,
  });
  const [receivedBytes, setReceivedBytes] = useState(0);

  const [downloadExport, isDownloading] = useAction(async () => {
    setReceivedBytes(0);
    await downloads.saveFile({
      ...describeExportDownload(api),
      filename: buildExportFilename(company, new Date()),
      onProgress: setReceivedBytes,
    });
    showToast('Export downloaded');
  });

  const footer = query.data && (
    <>
      {isDownloading && (
        <DownloadProgress
          receivedBytes={receivedBytes}
          estimatedBytes={query.data.estimatedBytes}
        />
      )}
      <Button
        label="Download everything"
        icon="download-outline"
        isBusy={isDownloading}
        onPress={downloadExport}
      />
    </>
  );

  return (
    <StackScreen title="Export data" subtitle={company.name} footer={footer}>
      <QueryLoader query={query}>
        {({ recordCount, photoCount, estimatedBytes }) => (
          <Card title="Your data is yours">
            <Text>
              One ZIP file with your leads, customers, quotes, jobs, invoices,
              payments and messages as spreadsheets, and your photos in a folder
              for each customer.
            </Text>
            <Columns minColumnWidth={80}>
              <LabeledValue label="Records" value={formatNumber(recordCount)} />
              <LabeledValue label="Photos" value={formatNumber(photoCount)} />
              <LabeledValue
                label="Rough size"
                value={formatByteCount(estimatedBytes)}
              />
            </Columns>
          </Card>
        )}
      </QueryLoader>
    </StackScreen>
  );
};

export default ExportScreen;
