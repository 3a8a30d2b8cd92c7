// Formats a size as `48 KB`, `3.2 MB` or `1.5 GB`.
export const formatByteCount = byteCount => {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  return byteCount < 1e9
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
};
