// The Quote Builder's form. It saves through the outbox and follows other people's edits,
// but never replaces what the user has typed.
import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { buildQuoteDefaults } from '../../domain/priceBook';
import {
  hasSameFields,
  pickQuoteChanges,
  quoteSchema,
} from '../../domain/quoteSchema';
import { buildNewQuote, toQuoteFormValues } from '../utils/quoteFormValues';
import { useAccount } from './useAccount';
import { useForm } from './useForm';
import { usePricing } from './usePricing';
import { useToday } from './useToday';
import { useSubmitWrite } from './useWrites';

export const STALE_QUOTE_MESSAGE = 'Changed by someone else — reload';

/**
 * `quote` is undefined until the first save, and `lead` is needed only until then.
 * `saveQuote(afterSave)` saves any changes and calls `afterSave` with the saved quote. Its identity
 * is stable, so memoized parts of the screen do not render on a keystroke.
 */
export const useQuoteForm = ({ quoteId, quote, lead, sourceQuote }) => {
  const { recordStore } = useAccount();
  const submitWrite = useSubmitWrite();
  const { company, priceBook } = usePricing();
  const today = useToday();
  const defaults = useMemo(
    () => buildQuoteDefaults({ company, priceBook }, today),
    [company, priceBook, today],
  );
  const [baseQuote, setBaseQuote] = useState(quote);
  const [initialValues] = useState(() =>
    toQuoteFormValues(
      quote ?? buildNewQuote({ defaults, lead, sourceQuote }),
      defaults,
    ),
  );
  const hasChangedElsewhere = useMemo(
    () =>
      Boolean(quote && baseQuote) &&
      (quote.version !== baseQuote.version || !hasSameFields(quote, baseQuote)),
    [quote, baseQuote],
  );

  const createDraft = fields =>
    submitWrite('quote.create', {
      id: quoteId,
      leadId: lead.id,
      customerName: lead.name,
      address: lead.address,
      fields,
    });

  const saveChanges = async fields => {
    if (hasChangedElsewhere) {
      throw new Error(STALE_QUOTE_MESSAGE);
    }
    const changes = pickQuoteChanges(baseQuote, fields);
    if (Object.keys(changes).length > 0) {
      await submitWrite(
        'quote.update',
        {
          id: quoteId,
          leadId: quote.leadId,
          version: baseQuote.version,
          changes,
        },
        { waitForServer: true },
      );
    }
  };

  const reloadForm = () => {
    const storedQuote = recordStore.getState().quotes[quoteId];
    setBaseQuote(storedQuote);
    form.resetForm({ values: toQuoteFormValues(storedQuote, defaults) });
    return storedQuote;
  };

  const form = useForm({
    schema: quoteSchema,
    initialValues,
    onSubmit: async (fields, afterSave) => {
      await (quote ? saveChanges(fields) : createDraft(fields));
      const savedQuote = recordStore.getState().quotes[quoteId];
      const latestValues = getLatestValues();
      setBaseQuote(savedQuote);
      form.resetForm({ values: form.values });
      // Anything typed while a slow save was under way stays in the form, unsaved.
      form.setValues(latestValues, false);
      await afterSave(savedQuote);
    },
  });
  const getLatestValues = useLatestCallback(() => form.values);

  const isStale = hasChangedElsewhere && !form.isSubmitting;
  const shouldReload = isStale && !form.dirty;
  const followStoredQuote = useLatestCallback(reloadForm);
  useEffect(() => {
    if (shouldReload) {
      followStoredQuote();
    }
  }, [shouldReload, followStoredQuote]);

  return {
    form,
    saveQuote: useLatestCallback(form.submit),
    defaults,
    reloadForm,
    hasConflict: form.dirty && (isStale || quote?.status === 'accepted'),
  };
};
