// Reads a website request. Only its name, phone or e-mail can refuse it: any other
// answer that does not fit its field is kept as typed.
import isEmpty from 'lodash-es/isEmpty.js';
import pickBy from 'lodash-es/pickBy.js';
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
const DECLINED_ANSWER_PATTERN = /^(n\/?a|no|none|-+)$/i;
const MISTYPED_CONTACT_MESSAGES = {
  phone: 'Enter a phone number with its area code.',
  email: 'Enter an e-mail like name@example.com.',
};

const findNameError = name => {
  if (!name) {
    return 'Name is required.';
  }
  return name.length > TEXT_LIMITS.name
    ? `Name can be up to ${TEXT_LIMITS.name} characters.`
    : null;
};

const findContactErrors = (answers, fields, { hasContact, canAskAgain }) => {
  const mistypedErrors = pickBy(
    MISTYPED_CONTACT_MESSAGES,
    (message, field) =>
      !fields[field] &&
      listTexts(answers, field).some(
        text => !DECLINED_ANSWER_PATTERN.test(text),
      ),
  );
  if (hasContact) {
    return canAskAgain ? mistypedErrors : {};
  }
  return isEmpty(mistypedErrors)
    ? { phone: 'Enter a phone number or an e-mail.' }
    : mistypedErrors;
};

/**
 * Returns `{ fields, otherAnswers, contacts }` or throws an InputError. `fields` holds only what was
 * answered, and `contacts` are the values that identify a repeat. With `canAskAgain`, any mistyped
 * phone or e-mail is refused. Without it, even a phone with no area code is enough, because the
 * sender would never see a refusal.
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
  const errors = pickBy({
    name: findNameError(fields.name),
    ...findContactErrors(answers, fields, {
      hasContact: contacts.length > 0,
      canAskAgain,
    }),
  });
  if (!isEmpty(errors)) {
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
