// A PushGateway that records its calls.
export const createRecordingPushGateway = () => {
  let messageHandler = null;
  const pendingTaps = [];
  const gateway = {
    token: null,
    displayed: [],
    dismissedIds: [],
    reminders: [],

    register: async token => {
      gateway.token = token;
    },
    unregister: async () => {
      gateway.token = null;
      gateway.reminders = [];
    },
    onMessage: handler => {
      messageHandler = handler;
      pendingTaps.splice(0).forEach(message => handler(message));
      return () => {
        messageHandler = null;
      };
    },
    display: async notification => {
      gateway.displayed.push(notification);
    },
    dismiss: async id => {
      gateway.dismissedIds.push(id);
    },
    scheduleReminders: async reminders => {
      gateway.reminders = reminders;
    },

    /** Before the app is rendered, this is the tap that starts it. */
    tapNotification: message =>
      messageHandler ? messageHandler(message) : pendingTaps.push(message),
  };
  return gateway;
};
