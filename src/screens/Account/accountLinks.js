import { ROUTES } from '../../navigation/routes';

const isModerator = user => Boolean(user?.roles.includes('moderator'));

/**
 * The links to other areas, in groups. `titleKey` is a translation key. A link
 * with `isVisible(user)` shows only when that returns true; `user` may be null.
 *
 * @type {Record<string, {titleKey: string, icon: string, route: string, params?: object,
 *   requiresSignIn?: boolean, isVisible?: (user: object | null) => boolean}[]>}
 */
export const ACCOUNT_LINKS = {
  moderation: [
    {
      titleKey: 'admin.verifications.title',
      icon: 'check-decagram-outline',
      route: ROUTES.AdminVerifications,
      isVisible: isModerator,
    },
    {
      titleKey: 'admin.reports.title',
      icon: 'flag-outline',
      route: ROUTES.AdminReports,
      isVisible: isModerator,
    },
    {
      titleKey: 'admin.auditLog.title',
      icon: 'history',
      route: ROUTES.AdminAuditLog,
      isVisible: isModerator,
    },
  ],

  business: [
    {
      titleKey: 'dashboard.title',
      icon: 'storefront-outline',
      route: ROUTES.SellerDashboard,
      isVisible: user => Boolean(user?.firmId),
    },
    {
      titleKey: 'profile.becomeSeller',
      icon: 'store-plus-outline',
      route: ROUTES.SellerOnboarding,
      requiresSignIn: true,
      isVisible: user => !user?.firmId,
    },
  ],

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
    {
      titleKey: 'visualizer.myPreviews.title',
      icon: 'sofa-outline',
      route: ROUTES.MyPreviews,
      requiresSignIn: true,
    },
    {
      titleKey: 'trust.blockedList.title',
      icon: 'cancel',
      route: ROUTES.BlockedList,
      isVisible: Boolean,
    },
  ],
};
