const { createPhoneNumber } = require('../../support/apiClient');

const requestCode = async ({ page, t }) => {
  await page
    .getByLabel(t('auth.phoneLabel'))
    .fill(createPhoneNumber().replace('+91', ''));
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  return page.getByLabel(t('auth.codeLabel'));
};

module.exports = [
  {
    name: 'signed-out',
    route: ['Account'],
    states: ['loaded', 'offline', 'long'],
  },
  {
    name: 'seller',
    login: 'seller',
    route: ['Account'],
    states: ['loaded', 'long'],
  },
  {
    name: 'moderator',
    login: 'moderator',
    route: ['Account'],
    states: ['loaded'],
  },
  {
    name: 'language',
    route: ['Account'],
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('account.language') }).click(),
  },
  {
    name: 'name',
    login: api => api.createUser(),
    route: ['Account'],
    steps: ({ page, t }) => page.getByText(t('account.addName')).click(),
  },
  {
    name: 'sign-out',
    login: 'buyer',
    route: ['Account'],
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('account.signOut') }).click(),
  },
  {
    name: 'privacy',
    route: ['LegalDocument', { documentName: 'privacy' }],
    states: ['loaded', 'loading', 'error', 'uncached', 'long'],
  },
  {
    name: 'delete',
    login: 'seller',
    route: ['DeleteAccount'],
    states: ['loaded', 'offline', 'long'],
  },
  {
    name: 'deleted',
    login: api => api.createUser(),
    route: ['DeleteAccount'],
    steps: async ({ page, t }) => {
      await page
        .getByLabel(t('account.deletion.action'), { exact: true })
        .click();
      await page.getByLabel(t('account.deletion.confirm')).click();
      await page.getByText(t('account.deletion.doneTitle')).waitFor();
    },
  },
  { name: 'sign-in', route: ['SignIn'], states: ['loaded', 'offline', 'long'] },
  {
    name: 'code',
    route: ['SignIn'],
    states: ['loaded', 'long'],
    steps: async context => (await requestCode(context)).fill('482'),
  },
  {
    name: 'wrong-code',
    route: ['SignIn'],
    steps: async context => (await requestCode(context)).fill('000000'),
  },
];
