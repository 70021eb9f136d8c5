import { ROUTES } from '../../navigation/routes';

/**
 * The links to other areas, in groups. `titleKey` is a translation key. A link
 * with `isVisible(user)` shows only when that returns true; `user` may be null.
 *
 * @type {Record<string, {titleKey: string, icon: string, route: string, params?: object,
 *   requiresSignIn?: boolean, isVisible?: (user: object | null) => boolean}[]>}
 */
export const ACCOUNT_LINKS = {
  activity: [
    {
      titleKey: 'enquiries.mine',
      icon: 'message-text-outline',
      route: ROUTES.Enquiries,
      params: { tab: 'sent' },
      requiresSignIn: true,
    },
    {
      titleKey: 'shortlist.title',
      icon: 'heart-outline',
      route: ROUTES.Shortlist,
    },
  ],

  business: [
    {
      titleKey: 'dashboard.title',
      icon: 'storefront-outline',
      route: ROUTES.SellerDashboard,
      isVisible: user => Boolean(user?.firmId),
    },
  ],

  moderation: [],
};
