const { createPhoneNumber } = require('../support/apiClient');
const {
  createGstin,
  createJpeg,
  createTestApi,
  createUniqueName,
} = require('../support/fixtures');
const {
  collectPageErrors,
  launchBrowser,
  openApp,
  startPreview,
} = require('../support/preview');

const TEST_TIMEOUT_MS = 10 * 60_000;
const api = createTestApi(process.env.E2E_API_URL);

let browser;
let preview;

beforeAll(async () => {
  preview = await startPreview(api.apiUrl);
  browser = await launchBrowser();
});

afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

/** Opens the app in its own browser context, as if on another phone. */
const openPhone = async session => {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
  });
  page.setDefaultTimeout(60_000);
  const errors = collectPageErrors(page);
  await openApp(page, preview.previewUrl, { session });

  const findControl = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  return {
    page,
    errors,
    findControl,
    press: (name, role = 'button') => findControl(role, name).click(),
    fill: (name, text, role = 'textbox') => findControl(role, name).fill(text),
    choose: async (fieldName, optionName) => {
      await findControl('button', fieldName).click();
      await findControl('radio', optionName).click();
      // A sheet traps the focus until it has faded out.
      await page.locator('[aria-modal]').waitFor({ state: 'detached' });
    },
    waitForText: text =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .first()
        .waitFor(),
  };
};

const signIn = async phone => {
  const phoneNumber = createPhoneNumber();
  await phone.fill('Mobile number', phoneNumber.replace('+91', ''));
  await phone.press('Send code');
  await phone.waitForText('Enter the code');
  await phone.fill('6-digit code', await api.readSmsCode(phoneNumber));
};

const registerFirm = async (seller, firmName) => {
  await seller.press('Account', 'tab');
  await seller.press('Become a seller');
  await signIn(seller);
  await seller.fill('Firm name', firmName);
  await seller.fill('GSTIN', createGstin());
  await seller.press('Trader', 'radio');
  await seller.press('Continue');
  await seller.choose('City', /^Pune/);
  await seller.fill('Address', '12 Market Yard Road');
  await seller.press('Continue');
  await seller.press('Submit for verification');
  await seller.press('Go to my business');
  await seller.waitForText('Pending verification');
};

const approveFirm = async (moderator, firmName) => {
  await moderator.press('Account', 'tab');
  await moderator.press('Verifications');
  // The queue is virtualised, and the newest firm is last.
  const card = moderator.findControl('group', firmName);
  await moderator.page.getByRole('group').first().hover();
  while (!(await card.isVisible())) {
    await moderator.page.mouse.wheel(0, 400);
  }
  await card.getByRole('button', { name: 'Approve' }).click();
};

const publishListing = async (seller, title) => {
  await seller.press('Add a listing');
  const fileChooser = seller.page.waitForEvent('filechooser');
  await seller.press('Photos: Gallery');
  const buffer = await createJpeg({ width: 4000, height: 3000 });
  await (
    await fileChooser
  ).setFiles({ name: 'slab.jpg', mimeType: 'image/jpeg', buffer });
  await seller.fill('Title', title);
  await seller.choose('Category', 'Granite');
  await seller.fill('Price', '145');
  await seller.findControl('button', 'Photo 1').waitFor();
  await seller.page.getByLabel(/^Uploading/).waitFor({ state: 'detached' });
  await seller.press('Publish');
  await seller.findControl('textbox', 'Title').waitFor({ state: 'detached' });
};

const sendEnquiry = async (buyer, title) => {
  await buyer.press('Granite');
  await buyer.press(new RegExp(`^${title}`));
  await buyer.press('Enquire');
  await signIn(buyer);
  await buyer.fill('Your name', 'Asha');
  await buyer.choose(/^Delivery city/, /^Mumbai/);
  await buyer.press('Send enquiry');
  await buyer.press('View my enquiries');
  await buyer.findControl('button', `${title}, Sent`).waitFor();
};

test(
  'a new seller is verified and publishes, a buyer enquires, and both see changes live',
  async () => {
    const firmName = createUniqueName('Deccan');
    const title = createUniqueName('Granite');

    const seller = await openPhone();
    await registerFirm(seller, firmName);

    const moderator = await openPhone(await api.getDevSession('moderator'));
    await approveFirm(moderator, firmName);
    await seller.waitForText('Verified');
    await publishListing(seller, title);
    await seller.press('Enquiries inbox');

    const buyer = await openPhone();
    await sendEnquiry(buyer, title);
    await seller.press(`${title}, New`);
    await buyer.findControl('button', `${title}, Read`).waitFor();
    await seller.press('Mark responded');
    await buyer.findControl('button', `${title}, Responded`).waitFor();

    expect([...seller.errors, ...moderator.errors, ...buyer.errors]).toEqual(
      [],
    );
  },
  TEST_TIMEOUT_MS,
);
