// Reads a website request. Only a missing name, or no way to reply, refuses it: any other
// answer that does not fit its field is kept as typed.
import { listIntakeAnswers } from './intakeAnswers.js';
import {
  isCaptured,
  listTexts,
  readAddress,
  readFields,
  readIssue,
} from './intakeFields.js';
import { TEXT_LIMITS } from './leads.js';
import { InputError } from './validation.js';

const LOCAL_PHONE_PATTERN = /^[2-9]\d\d[ .-]?\d{4}$/;

const listErrors = (answers, { name }, contacts) => {
  const errors = {};
  if (!name) {
    errors.name = 'Name is required.';
  } else if (name.length > TEXT_LIMITS.name) {
    errors.name = `Name can be up to ${TEXT_LIMITS.name} characters.`;
  }
  if (contacts.length === 0) {
    const [hasPhone, hasEmail] = ['phone', 'email'].map(
      field => listTexts(answers, field).length > 0,
    );
    if (hasPhone || !hasEmail) {
      errors.phone = hasPhone
        ? 'Enter a phone number with its area code.'
        : 'Enter a phone number or an e-mail.';
    }
    if (hasEmail) {
      errors.email = 'Enter an e-mail like name@example.com.';
    }
  }
  return errors;
};

/**
 * Returns `{ fields, otherAnswers, contacts }` or throws an InputError. `fields` holds only what was
 * answered, and `contacts` are the values that identify a repeat. Unless `canAskAgain`, a phone
 * without its area code is enough, because the sender would never see a refusal.
 */
export const parseIntakeRequest = (body, { canAskAgain = false } = {}) => {
  const answers = listIntakeAnswers(body);
  const fields = readFields(answers);
  const localPhone = canAskAgain
    ? null
    : listTexts(answers, 'phone').find(text => LOCAL_PHONE_PATTERN.test(text));
  const contacts = [
    fields.phone ?? localPhone?.replace(/\D/g, ''),
    fields.email,
  ].filter(Boolean);
  const errors = listErrors(answers, fields, contacts);
  if (Object.keys(errors).length > 0) {
    throw new InputError(errors);
  }
  const otherAnswers = answers
    .filter(answer => !isCaptured(answer, fields))
    .map(({ label, value }) => ({ label, value }));
  return { fields, otherAnswers, contacts };
};

/** Returns a refused request as typed, to fill the hosted form with. */
export const readIntakeDraft = body => {
  const answers = listIntakeAnswers(body);
  const [phone, email, footprintSqft] = ['phone', 'email', 'footprintSqft'].map(
    field => listTexts(answers, field)[0],
  );
  return {
    ...readFields(answers),
    address: readAddress(answers),
    issue: readIssue(answers),
    phone,
    email,
    footprintSqft,
    hiddenAnswers: answers.filter(answer => !answer.field),
  };
};
