export const APP_ID = 'com.glp1coach.app';

export const STORES = ['apple', 'google'] as const;
export type StoreName = (typeof STORES)[number];

export const PRO_PLANS = ['monthly', 'yearly'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/** The same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<ProPlan, string> = {
  monthly: `${APP_ID}.pro.monthly`,
  yearly: `${APP_ID}.pro.yearly`,
};

export function planOfProduct(productId: string | undefined): ProPlan | undefined {
  return PRO_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
