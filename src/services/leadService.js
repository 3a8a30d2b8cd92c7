// Online reads about leads and customers that the working set cannot answer.
export const fetchOpenLeadCount = async api =>
  (await api.request({ url: '/leads/count', isBackground: true })).openCount;

/** Resolves to the `{ leads, customers }` that have this phone or e-mail. */
export const fetchContactMatches = (api, { phone, email }) =>
  api.request({
    url: '/contact-matches',
    params: { phone, email },
    isBackground: true,
  });
