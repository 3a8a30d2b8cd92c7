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
  const members = Object.entries(memberTexts).map(
    ([key, text]) => `${JSON.stringify(key)}:${text}`,
  );
  return `{${members.join()}}`;
};
