// The owner's setup checklist on Today, shown until it is finished or dismissed.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCompany, useIsOwner, useSyncStatus } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSetupSteps } from '../../hooks/useSetupSteps';
import { useOnlineCall } from '../../hooks/useWrites';
import { updateCompanyProfile } from '../../services/companyService';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

const FirstRunChecklist = () => {
  const navigation = useNavigation();
  const callOnline = useOnlineCall();
  const isOwner = useIsOwner();
  const { isChecklistDismissed } = useCompany();
  const { hasSynced } = useSyncStatus();
  const steps = useSetupSteps();
  const doneCount = steps.filter(step => step.isDone).length;
  const [dismissChecklist] = useAction(() =>
    callOnline(updateCompanyProfile, { isChecklistDismissed: true }),
  );

  if (
    !isOwner ||
    !hasSynced ||
    isChecklistDismissed ||
    doneCount === steps.length
  ) {
    return null;
  }
  return (
    <Card
      title="Get set up"
      action={
        <IconButton
          icon="close"
          color="secondary"
          label="Dismiss checklist"
          onPress={dismissChecklist}
        />
      }
    >
      <ProgressBar label="Setup progress" fraction={doneCount / steps.length} />
      <View>
        {steps.map(({ title, screenName, isDone }) => (
          <ListRow
            key={screenName}
            title={title}
            aria-label={isDone ? `${title}, done` : title}
            leading={
              <Icon
                name={isDone ? 'check-circle' : 'circle-outline'}
                color={isDone ? 'success' : 'secondary'}
              />
            }
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </View>
    </Card>
  );
};

export default FirstRunChecklist;
