// The records behind one figure of a report.
import { formatMoney } from '../../../domain/numbers';
import { REPORT_TITLES } from '../../../domain/reports';
import { formatDate } from '../../../domain/time';
import EmptyState from '../../components/common/EmptyState';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import RecordList from '../../components/common/RecordList';
import Text from '../../components/common/Text';
import StackScreen from '../../components/layout/StackScreen';
import SaveCsvButton from '../../components/reports/SaveCsvButton';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useOpenPath } from '../../hooks/useOpenPath';
import {
  getReportRecordsCsvPath,
  getReportRecordsPath,
} from '../../services/reportService';

const describeRecord = ({ date, statusLabel, address }) =>
  [`${formatDate(date)} · ${statusLabel}`, address].filter(Boolean).join('\n');

const ReportRecordsScreen = ({ route }) => {
  const { reportName, label, from, to, figureKey } = route.params;
  const openPath = useOpenPath();
  const params = { from, to, key: figureKey };
  const { query, items } = usePagedQuery({
    path: getReportRecordsPath(reportName),
    params,
  });
  const list = {
    items,
    isLoading: query.isFetching,
    error: query.error,
    refresh: query.refetch,
    loadMore: () =>
      query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };

  return (
    <StackScreen
      title={label}
      subtitle={REPORT_TITLES[reportName]}
      isScrollable={false}
      actions={
        <SaveCsvButton
          label="Save these records as CSV"
          path={getReportRecordsCsvPath(reportName, params)}
          filename={`${reportName}-records.csv`}
        />
      }
    >
      <RecordList
        list={list}
        hasTopPadding
        emptyState={
          <EmptyState icon="chart-bar" title="Nothing in this period" />
        }
        renderRecord={record => (
          <ListGroup>
            <ListRow
              title={record.name}
              detail={describeRecord(record)}
              trailing={
                record.amount ? (
                  <Text variant="strong">{formatMoney(record.amount)}</Text>
                ) : undefined
              }
              onPress={() => openPath(record.path)}
            />
          </ListGroup>
        )}
      />
    </StackScreen>
  );
};

export default ReportRecordsScreen;
