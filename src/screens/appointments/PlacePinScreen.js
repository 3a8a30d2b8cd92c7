// Places an appointment's pin by tapping the map.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getPin } from '../../../domain/appointments';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Text from '../../components/common/Text';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useRecords } from '../../hooks/useRecords';
import { useSubmitWrite } from '../../hooks/useWrites';

const TITLE = 'Place the pin';

const PlacePin = ({ appointment }) => {
  const { id, installId, address } = appointment;
  const navigation = useNavigation();
  const { PinMap } = useDevice();
  const submitWrite = useSubmitWrite();
  const [pin, setPin] = useState(getPin(appointment));
  // With no geocoding, another of the company's sites is the best guess at the area.
  const otherSitePin = useRecords('appointments').map(getPin).find(Boolean);

  const [savePin, isSaving] = useAction(async () => {
    await submitWrite('appointment.placePin', { id, installId, pin });
    navigation.goBack();
  });

  if (!PinMap) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          icon="map-marker-off-outline"
          title="No map on this device"
          message="Navigate uses the address until a pin is placed from a phone."
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={TITLE}
      subtitle="Tap the roof to drop it"
      isScrollable={false}
      footer={
        <>
          <Text numberOfLines={3}>{address}</Text>
          <Button
            label="Save pin"
            disabled={!pin}
            isBusy={isSaving}
            onPress={savePin}
          />
        </>
      }
    >
      <PinMap pin={pin} initialCenter={otherSitePin} onPlacePin={setPin} />
    </StackScreen>
  );
};

const PlacePinScreen = ({ route }) => (
  <RecordLoader
    collectionName="appointments"
    id={route.params.appointmentId}
    title={TITLE}
  >
    {appointment => <PlacePin appointment={appointment} />}
  </RecordLoader>
);

export default PlacePinScreen;
