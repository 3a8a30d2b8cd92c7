// Connectivity, from the browser's online and offline events.
const EVENT_NAMES = ['online', 'offline'];

export const network = {
  subscribe: listener => {
    const notifyListener = () => listener(navigator.onLine);
    EVENT_NAMES.forEach(eventName =>
      window.addEventListener(eventName, notifyListener),
    );
    return () =>
      EVENT_NAMES.forEach(eventName =>
        window.removeEventListener(eventName, notifyListener),
      );
  },
};
