const { createGstin } = require('../../support/fixtures');

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

const fillIdentity = async ({ page, t }, gstin) => {
  await page.getByLabel(t('profile.name')).fill('Sahyadri Stone Works');
  await page.getByLabel(t('profile.gstin'), { exact: true }).fill(gstin);
  await page.getByRole('radio', { name: t('enums.firmType.trader') }).click();
};

const fillContact = async ({ page, t }) => {
  await fillIdentity({ page, t }, createGstin('08'));
  await pressButton(page, t('common.continue'));
  await pressButton(page, t('profile.city'));
  await page.getByLabel(t('common.search'), { exact: true }).fill('Pune');
  await page.getByRole('radio').first().click();
  await page
    .getByLabel(t('profile.addressLine'), { exact: true })
    .fill('12 Market Yard Road');
};

const openPresentationStep = async ({ page, t }) => {
  await fillContact({ page, t });
  await pressButton(page, t('common.continue'));
};

const getFirstListing = async api =>
  (await api.get('/listings?kind=product')).items[0];

const getListingRoute = async ({ api }) => [
  'ListingDetail',
  { listingId: (await getFirstListing(api)).id },
];

const createBlockingBuyer = async api => {
  const buyer = await api.createUser();
  await api.post('/blocks', buyer, {
    firmId: (await getFirstListing(api)).firmId,
  });
  return buyer;
};

const createRejectedSeller = async api => {
  const seller = await api.createPendingSeller();
  await api.rejectFirm(seller.firm, "The name doesn't match the GSTIN");
  return seller;
};

const createModeratorWithSanction = async api => {
  const moderator = await api.getDevSession('moderator');
  const listing = await api.createListing(await api.createSeller());
  const report = await api.post('/reports', await api.createUser(), {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'misleading',
    note: 'The slabs at the yard were nothing like this photo.',
  });
  await api.post(`/admin/reports/${report.id}/resolve`, moderator, {
    action: 'hide_listing',
    reason: "The photos don't show this product",
  });
  return moderator;
};

const onboarding = {
  login: api => api.createUser(),
  route: ['SellerOnboarding'],
  states: ['loaded', 'long'],
};
const verifications = {
  login: 'moderator',
  route: ['AdminVerifications'],
  requests: /admin/,
};
const reports = {
  login: 'moderator',
  route: ['AdminReports'],
  requests: /admin/,
};

module.exports = [
  {
    name: 'onboarding-identity',
    ...onboarding,
    steps: context => fillIdentity(context, '27AAPFU0939F1ZO'),
  },
  { name: 'onboarding-contact', ...onboarding, steps: fillContact },
  {
    name: 'onboarding-presentation',
    ...onboarding,
    steps: openPresentationStep,
  },
  {
    name: 'onboarding-submitted',
    ...onboarding,
    steps: async ({ page, t }) => {
      await openPresentationStep({ page, t });
      await pressButton(page, t('profile.submit'));
      await page.getByText(t('profile.submittedTitle')).waitFor();
    },
  },
  {
    name: 'edit-profile',
    login: 'seller',
    route: ['EditProfile'],
    requests: /me\/firm/,
    states: ['loaded', 'loading', 'error', 'offline', 'long'],
  },
  {
    name: 'edit-profile-delivery',
    login: 'seller',
    route: ['EditProfile'],
    steps: ({ page, t }) =>
      page.getByRole('checkbox', { name: t('profile.allStates') }).click(),
  },
  {
    name: 'edit-profile-rejected',
    login: createRejectedSeller,
    route: ['EditProfile'],
    states: ['loaded'],
  },
  { name: 'verifications', ...verifications },
  {
    name: 'verifications-reject',
    ...verifications,
    states: ['loaded', 'long'],
    steps: ({ page, t }) => pressButton(page, t('admin.verifications.reject')),
  },
  { name: 'reports', ...reports },
  {
    name: 'reports-hide',
    ...reports,
    steps: ({ page, t }) => pressButton(page, t('admin.reports.hide_listing')),
  },
  {
    name: 'reports-actioned',
    ...reports,
    login: createModeratorWithSanction,
    steps: ({ page, t }) =>
      page
        .getByRole('tab', { name: t('admin.reports.status.actioned') })
        .click(),
  },
  {
    name: 'audit-log',
    login: createModeratorWithSanction,
    route: ['AdminAuditLog'],
    requests: /admin/,
  },
  {
    name: 'report-sheet',
    login: 'buyer',
    route: getListingRoute,
    states: ['loaded', 'long'],
    steps: ({ page, t }) => pressButton(page, t('trust.report.action')),
  },
  {
    name: 'block-dialog',
    login: 'buyer',
    route: getListingRoute,
    steps: ({ page, t }) => pressButton(page, t('trust.blockFirm.action')),
  },
  {
    name: 'blocked-firm',
    login: createBlockingBuyer,
    route: async ({ api }) => [
      'FirmProfile',
      { firmId: (await getFirstListing(api)).firmId },
    ],
    states: ['loaded', 'long'],
  },
  {
    name: 'blocked-list',
    login: createBlockingBuyer,
    route: ['BlockedList'],
    requests: /blocks/,
  },
];
