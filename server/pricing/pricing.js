// Reads and saves the pricing defaults, the price book and the terms as one set of settings.
import isEqual from 'lodash-es/isEqual.js';
import isPlainObject from 'lodash-es/isPlainObject.js';
import mapValues from 'lodash-es/mapValues.js';
import pick from 'lodash-es/pick.js';
import {
  EMPTY_PRICE_BOOK,
  EMPTY_TERMS,
  priceBookFields,
  pricingDefaultFields,
  pricingSchema,
  termsFields,
} from '../../domain/priceBook.js';
import { validateInput } from '../../domain/validation.js';
import { findRecord, getRecord } from '../access/records.js';
import { insertRow, lockRow, updateRow } from '../database/rows.js';
import priceBookCollection from './priceBookCollection.js';
import quoteTermsCollection from './quoteTermsCollection.js';

const pickFields = (source, fields) => pick(source, Object.keys(fields));

export const getPriceBook = async context =>
  (await findRecord(context, priceBookCollection, context.company.id)) ??
  EMPTY_PRICE_BOOK;

/** Resolves to `{ terms, cancellationNotice }`, both blank when `termsId` is null. */
export const getTerms = async (context, termsId) =>
  termsId
    ? pickFields(
        await getRecord(context, quoteTermsCollection, termsId),
        termsFields,
      )
    : EMPTY_TERMS;

const combinePricing = async (context, company, priceBook) => ({
  ...pickFields(company, pricingDefaultFields),
  ...pickFields(priceBook, priceBookFields),
  ...(await getTerms(context, priceBook.termsId)),
});

export const getPricing = async context =>
  combinePricing(context, context.company, await getPriceBook(context));

const insertTerms = async ({ db, company, now }, terms) => {
  const row = await insertRow(db, 'quote_terms', {
    ...terms,
    companyId: company.id,
    createdAt: now,
  });
  return row.id;
};

const mergeTiers = (tiers, changesByTier) =>
  mapValues(tiers, (fields, tier) => {
    const changes = changesByTier[tier] ?? {};
    return isPlainObject(changes) ? { ...fields, ...changes } : changes;
  });

export const updatePricing = async (context, input) => {
  const company = await lockRow(context, 'companies', context.company.id);
  const priceBook = await getPriceBook(context);
  const current = await combinePricing(context, company, priceBook);
  const pricing = validateInput(pricingSchema, {
    ...current,
    ...input,
    ...(isPlainObject(input.tiers) && {
      tiers: mergeTiers(current.tiers, input.tiers),
    }),
  });

  const terms = pickFields(pricing, termsFields);
  const columns = {
    ...pickFields(pricing, priceBookFields),
    termsId: isEqual(terms, pickFields(current, termsFields))
      ? priceBook.termsId
      : await insertTerms(context, terms),
  };
  if (priceBook.id) {
    await updateRow(context, 'price_books', company.id, columns);
  } else {
    await insertRow(context.db, 'price_books', {
      ...columns,
      id: company.id,
      companyId: company.id,
    });
  }
  await updateRow(
    context,
    'companies',
    company.id,
    pickFields(pricing, pricingDefaultFields),
  );
  return pricing;
};
