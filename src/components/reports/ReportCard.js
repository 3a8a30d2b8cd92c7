// One report as a chart. A bar opens the records behind it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { REPORT_TITLES } from '../../../domain/reports';
import { useServerQuery } from '../../hooks/useServerQuery';
import { fetchReport, getReportCsvPath } from '../../services/reportService';
import Button from '../common/Button';
import Card from '../common/Card';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import Text from '../common/Text';
import BarChart from './BarChart';
import { CHART_BUILDERS } from './reportCharts';
import SaveCsvButton from './SaveCsvButton';

const ReportCard = ({ reportName, period }) => {
  const navigation = useNavigation();
  const title = REPORT_TITLES[reportName];
  const { data, error, isPending, refetch } = useServerQuery({
    queryKey: ['report', reportName, period],
    fetchData: api => fetchReport(api, reportName, period),
    dependsOn: ['leads', 'jobs'],
  });
  const hasFigures = data?.rows.some(row => row.count > 0);
  const isOffline = error?.code === 'unreachable';
  const openBar = ({ key, label }) =>
    navigation.navigate('ReportRecords', {
      reportName,
      figureKey: key,
      label,
      ...period,
    });

  return (
    <Card
      title={title}
      style={styles.card}
      action={
        hasFigures && (
          <SaveCsvButton
            label={`Save ${title} as CSV`}
            path={getReportCsvPath(reportName, period)}
            filename={`${reportName}-${period.from}-to-${period.to}.csv`}
          />
        )
      }
    >
      {isPending && <LoadingState size="small" />}
      {hasFigures && (
        <BarChart
          {...CHART_BUILDERS[reportName](data.rows)}
          onOpenBar={openBar}
        />
      )}
      {data && !hasFigures && (
        <Text variant="secondary">Nothing in this period.</Text>
      )}
      {isOffline && (
        <Text variant="secondary">
          {data ? 'Updates' : 'Loads'} when you have signal.
        </Text>
      )}
      {error && !isOffline && (
        <Notice tone="amber" message={error.message}>
          <Button variant="secondary" label="Try again" onPress={refetch} />
        </Notice>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});

export default ReportCard;
