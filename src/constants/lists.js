// FlashList's default on a phone. In a browser it is 500, which renders a second screenful of rows.
export const DRAW_DISTANCE = 250;

// By default FlashList scrolls to keep the first row in view, which would hide a row added above it.
export const NO_SCROLL_ANCHORING = { disabled: true };
