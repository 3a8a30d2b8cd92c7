/** Cuts `text` to `maxLength` UTF-16 units, which is how text fields count, without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
