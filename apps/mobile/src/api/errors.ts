import type { TFunction } from 'i18next';

import type { Schemas } from './types';

/** The server refused a request, and said why in the user's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** Messages by the dotted path of the input, such as `installments.0.amount`. */
  readonly fields: Record<string, string>;

  constructor(status: number, body: Schemas['Error']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }
}

/** No answer came from the server. A write may or may not have been saved. */
export class NetworkError extends Error {}

/** The phone could not store a record or its files. */
export class StorageError extends Error {}

/** A file that has to be uploaded is no longer on the phone, so a retry cannot succeed. */
export class MissingFileError extends Error {
  readonly fileName: string;

  constructor(fileName: string) {
    super(`Local file "${fileName}" does not exist`);
    this.fileName = fileName;
  }
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 403);
}

export function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || [408, 429].includes(error.status);
  return error instanceof NetworkError;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof StorageError) return t('offline.errors.storage');
  if (error instanceof MissingFileError) return t('files.errors.missing', { name: error.fileName });
  return error instanceof NetworkError ? t('common.errors.network') : t('common.errors.unexpected');
}
