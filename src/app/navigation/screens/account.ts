import {
  CreateAccountScreen,
  DeleteDataScreen,
  SignInScreen,
} from '#app/features/account/index.ts';
import { PaywallScreen } from '#app/features/paywall/index.ts';
import type { Screens } from '../routes.ts';

export const accountScreens: Screens = {
  Paywall: { component: PaywallScreen, path: 'pro' },
  CreateAccount: { component: CreateAccountScreen, path: 'create-account' },
  SignIn: { component: SignInScreen, path: 'account', isPublic: true },
  DeleteData: { component: DeleteDataScreen, path: 'delete-data' },
};
