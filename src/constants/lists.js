// Shared settings of FlashList.

export const FLASH_LIST_PROPS = {
  // The default on a phone. In a browser it is 500, which renders a second screenful of rows.
  drawDistance: 250,
  // By default the first screenful is rendered and measured two rows at a time.
  overrideProps: { initialDrawBatchSize: 12 },
  // By default it scrolls to keep the first row in view, which would hide a row added above it.
  maintainVisibleContentPosition: { disabled: true },
};
