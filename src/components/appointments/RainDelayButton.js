// Opens Rain delay for the install that `appointment` belongs to.
import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';

const RainDelayButton = ({ appointment: { jobId, installId } }) => {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="weather-pouring"
      label="Rain delay"
      onPress={() => navigation.navigate('RainDelay', { jobId, installId })}
    />
  );
};

export default RainDelayButton;
