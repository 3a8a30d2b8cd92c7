// The Day/Week and Mine/Team switches.
import { toOptions } from '../../utils/toOptions';
import Columns from '../common/Columns';
import SegmentedControl from '../common/SegmentedControl';

const VIEW_OPTIONS = toOptions({ day: 'Day', week: 'Week' });
const SCOPE_OPTIONS = toOptions({ mine: 'Mine', team: 'Team' });

const ScheduleSwitches = ({ view, scope, onChangeView, onChangeScope }) => (
  <Columns>
    <SegmentedControl
      label="View"
      value={view}
      options={VIEW_OPTIONS}
      onChange={onChangeView}
    />
    <SegmentedControl
      label="Whose schedule"
      value={scope}
      options={SCOPE_OPTIONS}
      onChange={onChangeScope}
    />
  </Columns>
);

export default ScheduleSwitches;
