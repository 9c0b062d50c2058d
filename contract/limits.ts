export const MIN_PROMPT_LENGTH = 3;
/** Measured in UTF-16 code units, as `String.length` and `TextInput.maxLength` are. */
export const MAX_PROMPT_LENGTH = 1000;

export const MIN_IMAGE_COUNT = 1;
export const MAX_IMAGE_COUNT = 4;

/** The app's deadline for `/generate` and `/enhance`. The server's deadline must be shorter. */
export const MODEL_REQUEST_TIMEOUT_MS = 60_000;
