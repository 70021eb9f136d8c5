import { AccountScreen } from '../../screens/Account/AccountScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { VerifyCodeScreen } from '../../screens/Auth/VerifyCodeScreen';
import { ROUTES } from '../routes';

export const accountScreens = [
  { name: ROUTES.Account, component: AccountScreen },
  { name: ROUTES.SignIn, component: SignInScreen },
  { name: ROUTES.VerifyCode, component: VerifyCodeScreen },
];
