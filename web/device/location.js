// The position, from the browser's Geolocation API.
const POSITION_OPTIONS = { timeout: 15000, maximumAge: 60000 };

export const location = {
  getCurrentPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      ),
    ),
};
