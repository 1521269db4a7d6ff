export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

export const MAX_FILE_BYTES = 2 * GIB;
export const MAX_FOLDER_DEPTH = 5;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_PAGE_SIZE = 200;
export const TRASH_RETENTION_DAYS = 30;
