// The owner's reports for a chosen period.
import { useState } from 'react';
import {
  REPORT_PERIOD_LABELS,
  REPORT_TITLES,
  resolveReportPeriod,
} from '../../../domain/reports';
import { formatDate } from '../../../domain/time';
import Columns from '../../components/common/Columns';
import FilterChip from '../../components/common/FilterChip';
import Row from '../../components/common/Row';
import StackScreen from '../../components/layout/StackScreen';
import ReportCard from '../../components/reports/ReportCard';
import { useCompany } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { toOptions } from '../../utils/toOptions';

const ReportsScreen = () => {
  const [periodName, setPeriodName] = useState('last3Months');
  const period = resolveReportPeriod(
    periodName,
    useNow(),
    useCompany().timeZone,
  );
  return (
    <StackScreen
      title="Reports"
      subtitle={`${formatDate(period.from)} – ${formatDate(period.to)}`}
    >
      <Row>
        <FilterChip
          label="Period"
          value={periodName}
          options={toOptions(REPORT_PERIOD_LABELS)}
          onChange={setPeriodName}
        />
      </Row>
      <Columns minColumnWidth={360}>
        {Object.keys(REPORT_TITLES).map(reportName => (
          <ReportCard
            key={reportName}
            reportName={reportName}
            period={period}
          />
        ))}
      </Columns>
    </StackScreen>
  );
};

export default ReportsScreen;
