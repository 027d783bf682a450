/** The non-consumable that unlocks Pro. */
export const PRO_PRODUCT_ID = 'hanjul.pro';

/** The earlier version's ad removal. This id is an assumption: see docs/backup.md. */
export const LEGACY_PRODUCT_ID = 'hanjul.remove_ads';

export const PRODUCT_IDS: readonly string[] = [PRO_PRODUCT_ID, LEGACY_PRODUCT_ID];
