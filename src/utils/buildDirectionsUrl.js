// The link that opens driving directions in the device's maps app.

/** A pin is preferred to the address. `platformName` is Platform.OS. */
export const buildDirectionsUrl = ({ pin, address }, platformName) => {
  const destination = pin
    ? `${pin.lat},${pin.lng}`
    : encodeURIComponent(address);
  const urlsByPlatform = {
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    android: `geo:0,0?q=${destination}`,
  };
  return (
    urlsByPlatform[platformName] ??
    `https://www.google.com/maps/dir/?api=1&destination=${destination}`
  );
};
