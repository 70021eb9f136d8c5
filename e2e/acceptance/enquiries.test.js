import { screen, userEvent } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton, signInThroughApp } from '../support/actions';
import { createPhoneNumber } from '../support/apiClient';

let seller;
let listing;
let buyer;

beforeEach(async () => {
  seller = await testApi.createSeller();
  listing = await testApi.createListing(seller);
  buyer = await testApi.createUser();
});

const openListing = user =>
  renderApp({ user, route: ['ListingDetail', { listingId: listing.id }] });
const openEnquiries = user => renderApp({ user, route: ['Enquiries'] });
const findCard = status =>
  screen.findByRole('button', { name: `${listing.title}, ${status}` });
const getEnquiry = ({ id }) => testApi.get(`/enquiries/${id}`, buyer);

const enterText = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

const fillInForm = async () => {
  await pressButton('Enquire');
  await enterText('Your name', 'Asha');
  await pressButton(/^Delivery city/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Mumbai/ }));
};

describe('a buyer', () => {
  test('check 1: signs in from Enquire and reaches the form', async () => {
    await openListing();
    await pressButton('Enquire');
    await signInThroughApp(createPhoneNumber());
    expect(
      await screen.findByRole('button', { name: 'Send enquiry' }),
    ).toBeOnTheScreen();
  });

  test('check 7: sends an enquiry and sees it become read without refreshing', async () => {
    await openListing(buyer);
    await fillInForm();
    await enterText('Quantity', '1,320');
    await pressButton('Send enquiry');
    await pressButton('View my enquiries');
    await findCard('Sent');

    const [enquiry] = (await testApi.get('/me/firm/enquiries', seller)).items;
    expect(enquiry).toMatchObject({
      status: 'new',
      buyerName: 'Asha',
      quantity: 1320,
      deliveryCity: 'mumbai',
    });

    await testApi.patch(`/enquiries/${enquiry.id}`, seller, { status: 'read' });
    expect(await findCard('Read')).toBeOnTheScreen();
  });

  test('check 8: is refused a second enquiry and keeps what was typed', async () => {
    await testApi.createEnquiry(buyer, listing);
    await openListing(buyer);
    await fillInForm();
    await pressButton('Send enquiry');

    expect(
      await screen.findByText('You already enquired today'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha');
  });

  test('is asked for their name only once', async () => {
    await openListing(buyer);
    await fillInForm();
    await pressButton('Send enquiry');
    await screen.findByText('Enquiry sent');
    await pressButton('Back');
    await pressButton('Enquire');

    await screen.findByLabelText('Message');
    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('cannot send a message under 20 characters', async () => {
    await openListing(buyer);
    await fillInForm();
    await enterText('Message', 'Rate?');
    await pressButton('Send enquiry');
    expect(
      await screen.findByText('Write at least 20 characters.'),
    ).toBeOnTheScreen();
  });

  test('enquires with a firm from its profile', async () => {
    await renderApp({
      user: buyer,
      route: ['FirmProfile', { firmId: seller.firm.id }],
    });
    await fillInForm();
    await pressButton('Send enquiry');
    await pressButton('View my enquiries');
    expect(
      await screen.findByRole('button', { name: 'General enquiry, Sent' }),
    ).toBeOnTheScreen();
  });

  test('has a badge for a response until the list is opened', async () => {
    const { id } = await testApi.createEnquiry(buyer, listing);
    await renderApp({ user: buyer });
    await testApi.patch(`/enquiries/${id}`, seller, { reply: 'In stock.' });
    await userEvent.press(
      await screen.findByRole('tab', { name: 'Enquiries, 1 new' }),
    );
    expect(
      await screen.findByRole('tab', { name: 'Enquiries' }),
    ).toBeOnTheScreen();
  });

  test('sees a quote with its total', async () => {
    const { id } = await testApi.createEnquiry(buyer, listing, {
      quantity: 1000,
      quantityUnit: 'sqft',
    });
    await renderApp({
      user: buyer,
      route: ['EnquiryDetail', { enquiryId: id }],
    });
    await testApi.patch(`/enquiries/${id}`, seller, {
      quotedPrice: 110,
      quotedUnit: 'sqft',
    });
    expect(
      await screen.findByText('About ₹1,10,000 for 1,000 sq ft'),
    ).toBeOnTheScreen();
  });
});

describe('a seller', () => {
  test('check 7: receives an enquiry live, and opening it marks it read', async () => {
    await openEnquiries(seller);
    await screen.findByText('No enquiries yet');
    const enquiry = await testApi.createEnquiry(buyer, listing);

    await userEvent.press(await findCard('New'));

    await screen.findByText('Read');
    expect(await getEnquiry(enquiry)).toMatchObject({ status: 'read' });
  });

  test('sees unread enquiries on the tab bar', async () => {
    await renderApp({ user: seller });
    await testApi.createEnquiry(buyer, listing);
    expect(
      await screen.findByRole('tab', { name: 'Enquiries, 1 new' }),
    ).toBeOnTheScreen();
  });

  test('marks an enquiry responded', async () => {
    const enquiry = await testApi.createEnquiry(buyer, listing);
    await renderApp({
      user: seller,
      route: ['EnquiryDetail', { enquiryId: enquiry.id }],
    });
    await pressButton('Mark responded');
    await screen.findByText('Responded');
    expect(await getEnquiry(enquiry)).toMatchObject({ status: 'responded' });
  });

  test('quotes a rate from the card', async () => {
    const enquiry = await testApi.createEnquiry(buyer, listing);
    await openEnquiries(seller);
    await pressButton('Send a quote');
    await enterText('Rate', '₹ ६८.50');
    await pressButton('Send to buyer');

    await findCard('Responded');
    expect(await getEnquiry(enquiry)).toMatchObject({
      quotedPrice: 68.5,
      quotedUnit: 'sqft',
    });
  });

  test('cannot send an empty quote', async () => {
    await testApi.createEnquiry(buyer, listing);
    await openEnquiries(seller);
    await pressButton('Send a quote');
    await pressButton('Send to buyer');
    expect(
      await screen.findByText('Enter a rate or write a reply.'),
    ).toBeOnTheScreen();
  });

  test('marks an enquiry read by calling from its card', async () => {
    await testApi.createEnquiry(buyer, listing);
    await openEnquiries(seller);
    await pressButton('Call');
    expect(await findCard('Read')).toBeOnTheScreen();
  });

  test('filters the inbox by status', async () => {
    await testApi.createEnquiry(buyer, listing);
    await openEnquiries(seller);
    await pressButton('Responded');
    expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
  });
});
