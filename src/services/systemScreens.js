// Tracks system screens that the app opens, such as the camera. Android reports the app as
// backgrounded behind them, which must not count as leaving it.
let openScreenCount = 0;

export const isSystemScreenOpen = () => openScreenCount > 0;

/** `openScreen` returns a promise that settles when the screen has closed. */
export const trackSystemScreen = async openScreen => {
  openScreenCount += 1;
  try {
    return await openScreen();
  } finally {
    openScreenCount -= 1;
  }
};
