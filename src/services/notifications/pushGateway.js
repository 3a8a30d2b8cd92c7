// The PushGateway interface. An entry point may hand an implementation in as `device.pushGateway`.
// A notification is `{ id, title, body, path }`, and a reminder also has `remindAt`.

/** Stands for the gateway of an entry point that hands none in. */
const ABSENT_PUSH_GATEWAY = {
  /** `register(token)` is called with the device token when an account opens. */
  register: async () => {},
  /** Called while signed out. Removes every displayed notification and scheduled reminder. */
  unregister: async () => {},
  /**
   * `onMessage(handler)` calls `handler({ id, path })` for each notification that the user taps,
   * including one that started the app. Returns an unsubscribe function.
   */
  onMessage: () => () => {},
  /** `display(notification)` shows a notification that arrived from the server. */
  display: async () => {},
  /** `dismiss(id)` removes a displayed notification. */
  dismiss: async () => {},
  /** `scheduleReminders(reminders)` cancels those not listed, and schedules those not yet due. */
  scheduleReminders: async () => {},
};

export const getPushGateway = device =>
  device.pushGateway ?? ABSENT_PUSH_GATEWAY;

/** A gateway failure is only logged: the banner, the list and the mail do not depend on it. */
export const logGatewayError = error =>
  console.warn('PushGateway call failed', error);

/** Follows the session, not a component: Android unmounts the app while reminders must stay scheduled. */
export const unregisterWhenSignedOut = (device, session) =>
  session.store.subscribe(({ status }, previousState) => {
    if (status === 'signedOut' && previousState.status !== status) {
      getPushGateway(device).unregister().catch(logGatewayError);
    }
  });
