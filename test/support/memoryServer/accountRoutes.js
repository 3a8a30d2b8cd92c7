// In-memory routes for accounts, company settings and website intake.
import { randomUUID } from 'node:crypto';
import { isOwner } from '../../../domain/access.js';
import { signInSchema, signUpSchema } from '../../../domain/accounts.js';
import { sharesPhoneOrEmail } from '../../../domain/customers.js';
import {
  buildRepeatChanges,
  REPEAT_WINDOW_MS,
} from '../../../domain/intakeRepeats.js';
import { parseIntakeRequest } from '../../../domain/intakeRequest.js';
import { InputError, validateInput } from '../../../domain/validation.js';
import {
  createOwnerOnlyError,
  HttpError,
} from '../../../server/http/errors.js';
import { createCompanyStore } from './companyStore.js';
import { insertLead, saveLead } from './leadRoutes.js';

const COMPANY_DEFAULTS = {
  pricePerSquareDefault: '400.00',
  wasteDefaultPct: 10,
  taxPct: '0.000',
  hasIntakeKey: false,
};
const USER_DEFAULTS = {
  role: 'owner',
  active: true,
  phone: null,
  pushEnabled: true,
  notifyLeadMinutes: 60,
};

export const assertAccountOpen = account => {
  if (account.isDeleted) {
    throw new HttpError(
      401,
      'account_closed',
      'This account is no longer active.',
      { userId: account.user.id },
    );
  }
};

const startSession = (state, account) => {
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  const sessionId = randomUUID();
  state.tokensBySessionId.set(sessionId, token);
  return { token, sessionId, user: account.user, company: account.company };
};

export const publicRoutes = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/sign-up': ({ state, body }) => {
    const { name, email, password, companyName, timeZone } = validateInput(
      signUpSchema,
      body,
    );
    const companyId = randomUUID();
    const store = createCompanyStore(companyId);
    const company = store.save('companies', {
      ...COMPANY_DEFAULTS,
      id: companyId,
      name: companyName,
      timeZone,
    });
    const account = {
      store,
      company,
      password,
      user: store.save('users', { ...USER_DEFAULTS, name, email }),
    };
    state.accounts.push(account);
    return startSession(state, account);
  },

  'POST /auth/sign-in': ({ state, body }) => {
    const { email, password } = validateInput(signInSchema, body);
    const account = state.accounts.find(({ user }) => user.email === email);
    if (account?.password !== password) {
      throw new HttpError(
        401,
        'wrong_credentials',
        'That e-mail and password don’t match.',
      );
    }
    assertAccountOpen(account);
    return startSession(state, account);
  },

  'POST /auth/end-session': ({ state, body }) => {
    state.accountsByToken.delete(state.tokensBySessionId.get(body.sessionId));
    return {};
  },

  'POST /intake': ({ state, headers, body, now }) => {
    const account = state.accounts.find(
      ({ intakeKey }) => intakeKey && intakeKey === headers.get('x-intake-key'),
    );
    if (!account) {
      throw new HttpError(401, 'invalid_key', 'That intake key isn’t valid.');
    }
    const request = parseIntakeRequest(body);
    const context = { ...account, now };
    const earlierLead = account.store
      .list(account.user, 'leads')
      .find(
        lead =>
          sharesPhoneOrEmail(lead, request.fields) &&
          new Date(now) - new Date(lead.createdAt) < REPEAT_WINDOW_MS,
      );
    if (earlierLead) {
      saveLead(context, {
        ...earlierLead,
        ...buildRepeatChanges(earlierLead, request, now),
      });
    } else {
      insertLead(context, {
        ...request.fields,
        otherAnswers: request.otherAnswers,
        source: 'website',
        readAt: null,
      });
    }
    return { received: true };
  },
};

export const accountRoutes = {
  'GET /changes': ({ store, user, query }) =>
    store.readChanges(user, query.cursor),

  'POST /auth/sign-out': ({ state, token }) => {
    state.accountsByToken.delete(token);
    return {};
  },

  'POST /company/intake-key': ({ account, store, user, company }) => {
    if (!isOwner(user)) {
      throw createOwnerOnlyError();
    }
    account.intakeKey = randomUUID();
    store.save('companies', { id: company.id, hasIntakeKey: true });
    return { intakeKey: account.intakeKey };
  },

  'POST /deletion-request': ({ account, body }) => {
    if (body.password !== account.password) {
      throw new InputError({ password: 'That password isn’t right.' });
    }
    account.isDeleted = true;
    return {};
  },
};
