// Accounts like those of ../accounts.js, over any axios adapter.
import axios from 'axios';
import { buildRegistration } from '../registration.js';

export const createAxiosApi = (axiosConfig, token) => {
  const client = axios.create({
    ...axiosConfig,
    headers: token && { authorization: `Bearer ${token}` },
  });
  return {
    get: async (path, params) => (await client.get(path, { params })).data,
    post: async (path, body = {}, headers) =>
      (await client.post(path, body, { headers })).data,
    patch: async (path, body) => (await client.patch(path, body)).data,
  };
};

export const signUpWithAxios = async axiosConfig => {
  const session = await createAxiosApi(axiosConfig).post(
    '/auth/sign-up',
    buildRegistration(),
  );
  return { ...session, api: createAxiosApi(axiosConfig, session.token) };
};
