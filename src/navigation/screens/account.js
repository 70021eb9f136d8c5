import { AccountScreen } from '../../screens/Account/AccountScreen';
import { DeleteAccountScreen } from '../../screens/Account/DeleteAccountScreen';
import { LegalDocumentScreen } from '../../screens/Account/LegalDocumentScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { VerifyCodeScreen } from '../../screens/Auth/VerifyCodeScreen';
import { BlockedListScreen } from '../../screens/Account/BlockedListScreen';
import { ROUTES } from '../routes';

export const accountScreens = [
  { name: ROUTES.Account, component: AccountScreen },
  { name: ROUTES.DeleteAccount, component: DeleteAccountScreen },
  { name: ROUTES.LegalDocument, component: LegalDocumentScreen },
  { name: ROUTES.SignIn, component: SignInScreen },
  { name: ROUTES.VerifyCode, component: VerifyCodeScreen },
  { name: ROUTES.BlockedList, component: BlockedListScreen },
];
