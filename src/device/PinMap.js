// A Google map with one pin. With `onPlacePin`, a tap or a drag places the pin.
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const STREET_SPAN_DEGREES = 0.004;
const UNITED_STATES_REGION = {
  latitude: 39,
  longitude: -98,
  latitudeDelta: 40,
  longitudeDelta: 60,
};

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toRegion = center => ({
  ...toCoordinate(center),
  latitudeDelta: STREET_SPAN_DEGREES,
  longitudeDelta: STREET_SPAN_DEGREES,
});

const PinMap = ({ pin, initialCenter, onPlacePin }) => {
  const isEditable = Boolean(onPlacePin);
  const center = pin ?? initialCenter;
  const region = center ? toRegion(center) : UNITED_STATES_REGION;
  const placePin = ({ nativeEvent: { coordinate } }) =>
    onPlacePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      aria-label="Map of the job site"
      provider={PROVIDER_GOOGLE}
      // Aerial imagery shows which roof the pin is on.
      mapType={isEditable ? 'hybrid' : 'standard'}
      initialRegion={region}
      region={isEditable ? undefined : region}
      // A read-only map must not capture the screen's scrolling.
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={placePin}
      onPoiClick={placePin}
      style={styles.map}
    >
      {pin && (
        <Marker
          coordinate={toCoordinate(pin)}
          draggable={isEditable}
          onDragEnd={placePin}
        />
      )}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 160 },
});

export default PinMap;
