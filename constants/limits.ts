export const MAX_ANSWER_LENGTH = 500;
export const MIN_DAILY_GOAL = 1;
export const MAX_DAILY_GOAL = 500;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_BACKUP_MB = 200;
export const STORE_TIMEOUT_MS = 15_000;
