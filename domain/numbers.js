// Parses numbers as people type them and formats them, without floating point.
import Big from 'big.js';

const MAX_NUMBER_LENGTH = 32;
const TYPED_NUMBER_PATTERN =
  /^(-?)\$?\s*((?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)\s*%?$/;

/** Returns a Big for `1,200`, `$400` or `8.25 %`, and null for `412,50`, `1e3` or `0x10`. */
export const parseTypedNumber = input => {
  const text = input.trim();
  const match =
    text.length <= MAX_NUMBER_LENGTH && TYPED_NUMBER_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, digits] = match;
  const magnitude = new Big(digits.replace(/,/g, ''));
  return sign && !magnitude.eq(0) ? magnitude.neg() : magnitude;
};

const groupThousands = text =>
  text.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));

/** `"1200.50"` → `1,200.5` */
export const formatNumber = value => groupThousands(new Big(value).toFixed());

/** Rounds half up to a decimal string: `"9840.005"` → `"9840.01"`. */
export const roundToCents = value =>
  new Big(value).round(2, Big.roundHalfUp).toFixed(2);

/** `"-9840"` → `-$9,840.00` */
export const formatMoney = value =>
  groupThousands(roundToCents(value)).replace(/\d/, digit => `$${digit}`);

export const sumDecimals = values =>
  values.reduce((sum, value) => sum.plus(value), new Big(0));
