// The requests that deliver one outbox entry. When the user has lost access to its record, the write
// is forwarded to the record's staff or, where it cannot be, reported to the owners.
import { isAccessError, isRefusal } from './outboxRules';

/** Rejects unless the server has stored the write. `isSuperseded` means that a later entry carries its content. */
export const deliverEntry = async (
  entry,
  { api, device, writeType, isSuperseded },
) => {
  const { id, payload, description } = entry;

  const sendRequest = (config, idempotencyKey) =>
    api.request({
      ...config,
      headers: { ...config.headers, 'Idempotency-Key': idempotencyKey },
      isBackground: true,
    });

  /** Resolves to false for a refusal, since the first refusal is the one to show. */
  const trySendRequest = async (config, idempotencyKey) => {
    try {
      await sendRequest(config, idempotencyKey);
      return true;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return false;
    }
  };

  const tryForward = async () =>
    Boolean(writeType.buildForwardRequest) &&
    trySendRequest(
      await writeType.buildForwardRequest(payload, { device }),
      `${id}:forward`,
    );

  const reportRefusal = () =>
    trySendRequest(
      {
        method: 'POST',
        url: '/forwarded/refusals',
        data: { description, path: writeType.getLinkPath(payload) },
      },
      `${id}:report`,
    );

  try {
    await sendRequest(
      await writeType.buildRequest(payload, { device, at: entry.createdAt }),
      id,
    );
  } catch (error) {
    if (!isAccessError(error) || entry.isSilent || isSuperseded) {
      throw error;
    }
    if (!(await tryForward())) {
      await reportRefusal();
      throw error;
    }
  }
};
