// Prepares typed text for the PDF font and line breaker.
// pdfmake takes quadratic time to wrap a run with no break opportunity, so long runs are given some.
const UNBROKEN_RUN_PATTERN = /(?:(?![\p{L}\d.,] [\p{L}\d]).){40}/gu;
const ZERO_WIDTH_SPACE = '\u200b';

/** Inter has no emoji. Check marks and crosses carry meaning in a scope of work, so they keep a plain form. */
export const toPrintableText = text =>
  text
    .normalize('NFC')
    .replace(/[✅✔☑]/gu, '✓')
    .replace(/[❌❎✖🚫]/gu, '✗')
    .replace(
      /\p{Emoji_Presentation}|(?![©®™])\p{Extended_Pictographic}\ufe0f|\p{Variation_Selector}/gu,
      '',
    )
    .replace(UNBROKEN_RUN_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
