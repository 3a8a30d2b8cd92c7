// Replaces Save once someone else has changed the appointment. The user's input stays until they choose.
import Button from '../common/Button';
import Notice from '../common/Notice';

const VersionConflictNotice = ({ onReload }) => (
  <>
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message="Changed by someone else — reload"
    />
    <Button
      label="Reload and keep my edits"
      onPress={() => onReload({ keepsEdits: true })}
    />
    <Button
      variant="secondary"
      label="Reload"
      onPress={() => onReload({ keepsEdits: false })}
    />
  </>
);

export default VersionConflictNotice;
