import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import axios, {type AxiosRequestConfig} from 'axios';
import {showProblem} from '../components/toasts';
import {signedOut} from '../store/actions';
import {serverAnswered, type ConnectionState} from '../store/connection';
import type {SessionState} from '../store/session';
import {failureText} from '../wording/failure';
import {failure, failureOf, type Failure} from './failure';

const TIMEOUT_MS = 20_000;

export type Request = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data'
>;

/** `quiet` is for an aid, such as search, that reports its own failure in place. */
type Options = {quiet?: boolean};
export type RequestMeta = {startedAt: number};
type State = {session: SessionState; connection: ConnectionState};

/** Null if no answer came. */
export const send = (
  request: Request,
  {serverUrl, token}: SessionState,
  signal?: AbortSignal,
) =>
  axios({
    baseURL: serverUrl,
    ...request,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    timeout: TIMEOUT_MS,
    signal,
    validateStatus: null,
  }).catch(() => null);

/** Every call to the server: the bearer token, the offline block, 401 and toasts. */
export const request: BaseQueryFn<
  Request,
  unknown,
  Failure,
  Options,
  RequestMeta
> = async (config, {getState, dispatch, signal, type}, options) => {
  const state = () => getState() as State;
  const {session} = state();
  const isEdit = type === 'mutation';
  const meta = {startedAt: Date.now()};
  const fail = (error: Failure, status = 0) => {
    // A fault in one field is shown beside it, and a lost connection has its banner.
    if (
      !options?.quiet &&
      (isEdit ? !error.field : status === 403 || status >= 500)
    ) {
      showProblem(failureText(error));
    }
    return {error, meta};
  };

  if (isEdit && !state().connection.hasNetwork) {
    return fail(failure('offlineEdit'));
  }
  const response = await send(config, session, signal);
  // What was asked for one user must never land in the store of the next.
  if (signal.aborted || state().session.token !== session.token) {
    return {error: failure('unauthorized'), meta};
  }
  const isOurs =
    response && (response.status === 204 || typeof response.data === 'object');
  const isServing = Boolean(isOurs && response.status < 500);
  if (isServing || !options?.quiet) {
    dispatch(serverAnswered(isServing));
  }
  if (!response) {
    return fail(
      failure(state().connection.hasNetwork ? 'unreachable' : 'offline'),
    );
  }
  if (isOurs && response.status < 300) {
    return {data: response.data || null, meta};
  }
  const error = failureOf(response);
  if (error.code === 'unauthorized') {
    dispatch(signedOut({byServer: true}));
    return {error, meta};
  }
  return fail(error, response.status);
};
