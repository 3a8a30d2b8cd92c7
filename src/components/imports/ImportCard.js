// A row of the import history.
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import { formatImportCount } from './formatImportCount';

const ImportCard = ({
  contactImport: { filename, status, kind, importedCount, createdAt },
  onPress,
}) => {
  const { timeZone } = useCompany();
  const badgesByStatus = {
    draft: { label: 'Not imported yet', tone: 'amber' },
    running: { label: 'Importing', tone: 'blue' },
    done: {
      label: `${formatImportCount(importedCount, kind)} added`,
      tone: 'green',
    },
    undone: { label: 'Undone', tone: 'gray' },
  };
  return (
    <Card onPress={onPress}>
      <Text variant="strong" numberOfLines={1}>
        {filename}
      </Text>
      <Row wraps>
        <Badge {...badgesByStatus[status]} />
        <Text variant="secondary">{formatInstant(createdAt, timeZone)}</Text>
      </Row>
    </Card>
  );
};

export default ImportCard;
