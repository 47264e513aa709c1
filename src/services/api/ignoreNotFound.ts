import { isApiError } from './apiError';

/** The rejection handler of a deletion: a record that the server does not have is deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!isApiError(error, 'refusal') || error.code !== 'not_found') {
    throw error;
  }
}
