/** A picture plan is stored with no side longer than this. */
export const STORED_PICTURE_PX = 6000;

/** A square of this side takes 67 MB in memory, and Android refuses to draw over 100 MB. */
export const BASE_PICTURE_PX = 4096;

/** 300 dots to the inch along the long side of an A4 page. */
export const PDF_PICTURE_PX = 3508;

export const PLAN_THUMBNAIL_PX = 960;

export const PLAN_JPEG_QUALITY = 0.85;
