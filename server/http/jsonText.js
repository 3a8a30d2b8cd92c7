// A response body that is already serialized. handleRead sends it without parsing it.
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}

/** `itemTexts` are JSON texts. */
export const joinJsonArray = itemTexts => `[${itemTexts.join()}]`;

/** The values of `memberTexts` are JSON texts. */
export const joinJsonObject = memberTexts => {
  // Unlike Array.join, concatenation does not copy, which matters for a working set of several MB.
  let members = '';
  for (const [key, text] of Object.entries(memberTexts)) {
    members += `${members && ','}${JSON.stringify(key)}:${text}`;
  }
  return `{${members}}`;
};
