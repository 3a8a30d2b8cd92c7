// The first rows that an import leaves out, with each reason, and a download of them all.
import { useAction } from '../../hooks/useAction';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { formatCount } from '../../utils/formatCount';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

const SkippedRowsCard = ({
  contactImport: { id, skippedCount, skippedRows },
}) => {
  const openDocument = useOpenDocument();
  const [downloadRows, isDownloading] = useAction(() =>
    openDocument(`/imports/${id}/skipped-rows`, 'rows-left-out.csv'),
  );
  if (skippedCount === 0) {
    return null;
  }
  return (
    <Card title={`${formatCount(skippedCount, 'row')} left out`}>
      {skippedRows.map(({ rowNumber, name, reason }) => (
        <Text key={rowNumber} variant="secondary" numberOfLines={3}>
          <Text variant="label">{reason}</Text>
          {`\nRow ${rowNumber}${name ? ` · ${name}` : ''}`}
        </Text>
      ))}
      <Button
        variant="secondary"
        icon="download"
        label="Download rows left out"
        isBusy={isDownloading}
        onPress={downloadRows}
      />
    </Card>
  );
};

export default SkippedRowsCard;
