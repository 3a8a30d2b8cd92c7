// Phone numbers are stored and compared in E.164, with the US as the default region.
import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_REGION = 'US';
const DEFAULT_CALLING_CODE = '1';
const PLAIN_US_NUMBER_PATTERN =
  /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;

/** Returns the E.164 form of `text`, or null when it cannot be a phone number. */
export const normalizePhone = text => {
  // The library reaches the same result far more slowly, which adds seconds to a large import.
  const plainNumber = PLAIN_US_NUMBER_PATTERN.exec(text);
  if (plainNumber) {
    return `+${DEFAULT_CALLING_CODE}${plainNumber.slice(1).join('')}`;
  }
  const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
  if (!phone?.isPossible()) {
    return null;
  }
  // The library accepts 7-digit Canadian service numbers, which have no area code.
  const lacksAreaCode =
    phone.countryCallingCode === DEFAULT_CALLING_CODE &&
    phone.nationalNumber.length !== 10;
  return lacksAreaCode ? null : phone.number;
};

export const formatPhone = e164 =>
  PLAIN_US_NUMBER_PATTERN.test(e164)
    ? e164.replace(PLAIN_US_NUMBER_PATTERN, '($1) $2-$3')
    : parsePhoneNumberFromString(e164).formatInternational();
