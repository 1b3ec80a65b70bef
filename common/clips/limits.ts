export const MEBIBYTE = 1024 * 1024;

export const MAX_TEXT_BYTES = 5 * MEBIBYTE;
export const MAX_FILE_BYTES = 50 * MEBIBYTE;
/** Of a clip's name, in UTF-16 units, as a text field counts them. */
export const MAX_NAME_LENGTH = 80;

/** How long Undo is offered after the latest delete or unpin. */
export const UNDO_MS = 6_000;
/** How long a message that offers nothing stays: enough to read a sentence. */
export const READING_MS = 3_500;
/** How long a delete can be taken back. The margin covers a tap on Undo as its message fades. */
export const HOLD_MS = UNDO_MS + 1_000;
export const TOMBSTONE_DAYS = 30;
