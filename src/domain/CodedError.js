/**
 * A failure that the rider is told about. `code` selects the wording in the `errors` section of
 * src/i18n/en; `message` is technical text for logs. `status` is the HTTP status, if any.
 */
export class CodedError extends Error {
  constructor({code, message, details, status, cause}) {
    super(message, {cause});
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

/** The codes by which the server refuses a session token. */
export const SIGNED_OUT_CODES = ['unauthorized', 'account_deleted'];
