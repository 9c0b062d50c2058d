/** Bounds on the work that one input can cause. docs/pdf-engine.md gives the outcome of each. */

export const MAX_OBJECT_COUNT = 1_000_000;
/** One object, without its stream body. */
export const MAX_OBJECT_BYTES = 16_000_000;
/** Arrays, dictionaries and Form XObjects. */
export const MAX_NESTING_DEPTH = 64;
/** One stream that is decoded into memory, and the content of one page or form. */
export const MAX_DECODED_STREAM_BYTES = 32_000_000;
/** All object streams of one file, decoded. */
export const MAX_OBJECT_STREAM_TOTAL_BYTES = 128_000_000;
/** XObjects drawn by one page, including those in nested forms. */
export const MAX_DRAW_COUNT_PER_PAGE = 50_000;
/** One image that is re-encoded. */
export const MAX_IMAGE_PIXELS = 200_000_000;
/** The samples of one image that are inflated in JavaScript. */
export const MAX_RASTER_BYTES = 256_000_000;
/** The decoded images in memory at one time. A larger image is processed alone. */
export const DECODED_PIXEL_BUDGET = 17_000_000;
