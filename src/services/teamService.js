// Managing the staff. sendInvite and resendInvite resolve to the invite with its `url`.
export const sendInvite = (api, email) => api.post('/invites', { email });

export const resendInvite = (api, inviteId) =>
  api.post(`/invites/${inviteId}/resend`);

export const revokeInvite = (api, inviteId) =>
  api.delete(`/invites/${inviteId}`);

export const changeRole = (api, userId, role) =>
  api.patch(`/users/${userId}`, { role });

export const fetchOpenWork = (api, userId) =>
  api.get(`/users/${userId}/open-work`);

export const deactivateUser = (api, userId, successorId) =>
  api.post(`/users/${userId}/deactivate`, { successorId });

export const reactivateUser = (api, userId) =>
  api.post(`/users/${userId}/reactivate`);
