// What a draft import becomes, and any question that its file raises.
import pick from 'lodash-es/pick.js';
import {
  DATE_ORDER_LABELS,
  IMPORT_KIND_LABELS,
  IMPORTED_LEAD_STATUSES,
} from '../../../domain/imports';
import { LEAD_STATUS_LABELS } from '../../../domain/leads';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { toOptions } from '../../utils/toOptions';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import Text from '../common/Text';
import Select from '../forms/Select';

const STATUS_OPTIONS = toOptions(
  pick(LEAD_STATUS_LABELS, IMPORTED_LEAD_STATUSES),
);

const ImportSettingsCard = ({ draft, onChange }) => {
  const assigneeOptions = useAssigneeOptions();
  return (
    <Card title="Bring them in as">
      <SegmentedControl
        label="Bring them in as"
        value={draft.kind}
        options={toOptions(IMPORT_KIND_LABELS)}
        onChange={kind => onChange({ kind })}
      />
      {draft.kind === 'leads' ? (
        <Columns>
          <Select
            label="Status"
            value={draft.leadStatus}
            options={STATUS_OPTIONS}
            onChange={leadStatus => onChange({ leadStatus })}
          />
          <Select
            label="Assignee"
            value={draft.assigneeId}
            options={assigneeOptions}
            onChange={assigneeId => onChange({ assigneeId })}
          />
        </Columns>
      ) : (
        <Text variant="secondary">
          Customers stay out of your Leads list, so past work won’t bury new
          requests.
        </Text>
      )}
      {draft.ambiguousDate ? (
        <Notice
          tone="amber"
          icon="calendar-question"
          message={`How does this file write dates like ${draft.ambiguousDate}?`}
        >
          <SegmentedControl
            label="Date order"
            value={draft.dateOrder}
            options={toOptions(DATE_ORDER_LABELS)}
            onChange={dateOrder => onChange({ dateOrder })}
          />
        </Notice>
      ) : null}
    </Card>
  );
};

export default ImportSettingsCard;
