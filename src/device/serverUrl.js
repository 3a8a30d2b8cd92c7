// Checks the EAVESLINE_SERVER_URL setting.
const ORIGIN_PATTERN = /^((https?):\/\/([a-z\d.-]+)(?::\d+)?)\/?$/;

/** Returns the origin. Plain http is refused for every host but `plainHttpHosts`. */
export const parseServerUrl = (setting = '', { plainHttpHosts = [] } = {}) => {
  const [, origin, scheme, host] =
    ORIGIN_PATTERN.exec(setting.trim().toLowerCase()) ?? [];
  if (scheme !== 'https' && !plainHttpHosts.includes(host)) {
    throw new Error(
      `EAVESLINE_SERVER_URL must be an https origin, such as https://app.example.com, but is "${setting}".`,
    );
  }
  return origin;
};
