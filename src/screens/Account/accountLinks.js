/**
 * The links to other areas, in groups. `titleKey` is a translation key. A link
 * with `isVisible(user)` shows only when that returns true; `user` may be null.
 *
 * @type {Record<string, {titleKey: string, icon: string, route: string, params?: object,
 *   requiresSignIn?: boolean, isVisible?: (user: object | null) => boolean}[]>}
 */
export const ACCOUNT_LINKS = {
  activity: [],

  business: [],

  moderation: [],
};
