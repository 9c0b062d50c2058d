/** The user's words for each error code. */
export const ERROR_MESSAGES = {
  safety_blocked: "Blocked by the safety filter – edit your prompt",
  rate_limited: "Busy, try again shortly",
  timeout: "Request timed out",
  no_connection: "No connection",
  bad_response: "Unexpected response",
  encrypted: "Password-protected PDFs aren't supported",
  signed: "Compressing this PDF breaks its signature",
  too_large: "This PDF is over the 200 MB limit",
  invalid_pdf: "This file is damaged or isn't a PDF",
  unreadable_image: "An image is empty or can't be read",
  missing_file: "This file is no longer on this phone",
  storage_full: "Your phone is out of storage. Free some space and try again",
  interrupted: "Interrupted when Sparkfold closed",
  cancelled: "Cancelled",
  unknown: "Something went wrong. Try again",
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

/** Matches the messages of Android, SQLite and iOS (NSFileWriteOutOfSpaceError, POSIX 28). */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full|enough space|Code=(640|28)\b/i;

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return STORAGE_FULL_PATTERN.test(String(error)) ? "storage_full" : "unknown";
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

/** Hermes has no `AbortSignal.throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError("cancelled", "signal is aborted");
}
