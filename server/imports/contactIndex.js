// Recognizes a contact that is already known: the same name, at the same property, with a shared
// phone or e-mail. People who share only an e-mail, and a person's other properties, stay apart.
import { normalizeSearchText } from '../../domain/search.js';

const ANY = '*';

/** Returns the form of a contact that the index takes. */
export const identifyContact = ({ name, phone, email, address }) => ({
  name: normalizeSearchText(name),
  address: normalizeSearchText(address),
  channels: [phone, email].filter(Boolean),
});

const combineKeys = (name, channels, addresses) =>
  channels.flatMap(channel =>
    addresses.map(address => `${name}\n${channel}\n${address}`),
  );

export const createContactIndex = () => {
  const valuesByKey = new Map();
  // Most names occur once, so a contact's keys are built only when its name is looked up.
  const unindexedByName = new Map();

  const indexContacts = name => {
    for (const { address, channels, value } of unindexedByName.get(name) ??
      []) {
      const addressOnlyChannels = channels.length > 0 ? [ANY] : [ANY, ''];
      for (const key of [
        ...combineKeys(name, channels, [address, ANY]),
        ...combineKeys(name, addressOnlyChannels, [address]),
      ]) {
        valuesByKey.set(key, valuesByKey.get(key) ?? value);
      }
    }
    unindexedByName.delete(name);
  };

  return {
    addContact: ({ name, address, channels }, value) => {
      const entry = { address, channels, value };
      if (unindexedByName.has(name)) {
        unindexedByName.get(name).push(entry);
      } else {
        unindexedByName.set(name, [entry]);
      }
    },

    /**
     * Returns the value that the matching contact was added with. A contact without an address matches
     * by channel. One with an address matches only that address, where having no channel matches any.
     */
    findMatch: ({ name, address, channels }) => {
      indexContacts(name);
      const keys = [
        ...combineKeys(name, channels, [address || ANY]),
        ...combineKeys(
          name,
          [channels.length > 0 ? '' : ANY],
          address ? [address] : [],
        ),
      ];
      return valuesByKey.get(keys.find(key => valuesByKey.has(key)));
    },
  };
};
