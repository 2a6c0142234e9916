/** Stored data and purchases are found by these names, so they never change. */
export const DATABASE_NAME = "suburi.db";
export const SETTINGS_KEY = "settings";
export const PREMIUM_PRODUCT_ID = "suburi.premium";
