// Phone numbers are stored and compared in E.164, with the US as the default region.
import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_REGION = 'US';
const DEFAULT_CALLING_CODE = '1';

/** Returns the E.164 form of `text`, or null when it cannot be a phone number. */
export const normalizePhone = text => {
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

export const formatPhone = e164 => {
  const phone = parsePhoneNumberFromString(e164);
  return phone.countryCallingCode === DEFAULT_CALLING_CODE
    ? phone.formatNational()
    : phone.formatInternational();
};
