import type {
  AccountChange,
  ServerConfig,
  Session,
  SignIn,
  SignUp,
  User,
} from '@child-gps-tracker/core';
import {api} from './api';

export const accountApi = api.injectEndpoints({
  endpoints: ({query, mutation}) => ({
    config: query<ServerConfig, void>({query: () => ({url: '/config'})}),
    me: query<User, void>({query: () => ({url: '/me'})}),
    signIn: mutation<Session, SignIn | SignUp>({
      query: data => ({
        url: 'displayName' in data ? '/auth/signup' : '/auth/signin',
        method: 'POST',
        data,
      }),
    }),
    changeAccount: mutation<User, AccountChange>({
      query: data => ({url: '/me', method: 'PATCH', data}),
    }),
    deleteAccount: mutation<null, {password: string}>({
      query: data => ({url: '/me', method: 'DELETE', data}),
    }),
  }),
});
