import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@child-gps-tracker/core';
import type {AxiosResponse} from 'axios';

export type Failure = Omit<ErrorBody, 'code'> & {
  code: ErrorCode | 'offline' | 'offlineEdit' | 'unreachable';
};

export const failure = (code: Failure['code']): Failure => ({
  code,
  message: code,
});

const isErrorBody = (body: unknown): body is ErrorBody =>
  String((body as ErrorBody | null)?.code) in ERROR_STATUS;

/** An answer that is not in our shape came from a proxy or a Wi-Fi sign-in page. */
export const failureOf = (response: AxiosResponse): Failure =>
  isErrorBody(response.data) ? response.data : failure('unreachable');

/** For what RTK Query hands back, which may also be a fault of our own. */
export const asFailure = (error: unknown): Failure =>
  typeof (error as Failure | null)?.code === 'string'
    ? (error as Failure)
    : failure('internal');
