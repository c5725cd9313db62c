export const LANGUAGE_CODES = ['en', 'es', 'de', 'fr', 'it', 'pt', 'zh', 'ja', 'pl', 'ru'];
export const SITE_STATUSES = ['available', 'coming_soon'];
export const PHOTO_KINDS = ['today', 'detail', 'reconstruction'];

export const TOUR_FILE_PATH = 'tour.json';
export const TOUR_FORMAT_VERSION = 1;

export const MAX_JSON_BYTES = 5_000_000;
export const MAX_FILE_COUNT = 5000;
export const MAX_PACK_BYTES = 2_000_000_000;
