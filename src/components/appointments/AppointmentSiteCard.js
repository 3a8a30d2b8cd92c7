// Where an appointment is: the address, the pin where there is a map, the distance and Navigate.
import { useNavigation } from '@react-navigation/native';
import { convertDistance, getDistance } from 'geolib';
import { StyleSheet, View } from 'react-native';
import { getPin } from '../../../domain/appointments';
import { radii } from '../../constants/theme';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useDevice } from '../../hooks/useDevice';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

const formatDistance = (from, to) =>
  `${convertDistance(getDistance(from, to), 'mi').toFixed(1)} mi from you, in a straight line`;

const AppointmentSiteCard = ({ appointment, canEdit }) => {
  const { id: appointmentId, address } = appointment;
  const navigation = useNavigation();
  const { PinMap } = useDevice();
  const pin = getPin(appointment);
  const position = useCurrentPosition(Boolean(pin));
  const openDirections = useOpenDirections();

  return (
    <Card
      title="Address"
      action={
        PinMap &&
        canEdit && (
          <Button
            variant="text"
            icon="map-marker-outline"
            label={pin ? 'Move pin' : 'Place pin'}
            onPress={() => navigation.navigate('PlacePin', { appointmentId })}
          />
        )
      }
    >
      {PinMap && pin && (
        <View style={styles.map}>
          <PinMap pin={pin} />
        </View>
      )}
      <View>
        <Text selectable>{address || 'No address yet'}</Text>
        {pin && position && (
          <Text variant="secondary">{formatDistance(position, pin)}</Text>
        )}
      </View>
      {pin || address ? (
        <Button
          variant="secondary"
          icon="navigation-variant"
          label="Navigate"
          onPress={() => openDirections({ pin, address })}
        />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  map: { height: 180, overflow: 'hidden', borderRadius: radii.field },
});

export default AppointmentSiteCard;
