import fc from 'fast-check';
import { Linking } from 'react-native';
import { showToast } from '../../components/modals';
import { buildWhatsAppUrl, startCall, startWhatsAppChat } from './contactLinks';

jest.mock('../../components/modals');

const PHONE = '+919812345678';

beforeEach(() => jest.resetAllMocks());

test('any text survives the WhatsApp link unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const { searchParams } = new URL(buildWhatsAppUrl(PHONE, text));
      expect(Object.fromEntries(searchParams)).toEqual({
        phone: '919812345678',
        text,
      });
    }),
    { seed: 1, examples: [['<b>Black & Gold</b> 50% #1 +GST &phone=1']] },
  );
});

test('a WhatsApp link that fails to open falls back to a call', async () => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await startWhatsAppChat({ phone: PHONE, text: 'Hello' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${PHONE}`);
});

test('a device that cannot call shows the number', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await startCall(PHONE);
  expect(showToast).toHaveBeenCalledWith(
    expect.stringContaining('98123 45678'),
    'info',
  );
});
