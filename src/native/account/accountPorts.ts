import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import type { AccountPorts } from '#app/ports/AccountPorts.ts';
import type { AskProvider } from '#app/ports/Identity.ts';
import { APPLE_RETURN_PATH } from '#core/access/signIn.ts';
import { appleSignIn, appleWebSignIn } from './appleSignIn.ts';
import { googleSignIn } from './googleSignIn.ts';
import { iapStorefront } from './iapStorefront.ts';
import { storeEntitlements } from './storeEntitlements.ts';

/** A way to sign in whose id is missing or empty is not offered. */
export interface AccountSettings {
  serverUrl: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  /** Apple's Services ID, for Sign in with Apple on Android. */
  appleServicesId?: string;
}

const isIos = Platform.OS === 'ios';

function apple({ serverUrl, appleServicesId }: AccountSettings): AskProvider | undefined {
  if (isIos) return appleSignIn(appleAuth);
  if (!appleServicesId || !appleAuthAndroid.isSupported) return undefined;
  return appleWebSignIn(appleAuthAndroid, {
    clientId: appleServicesId,
    redirectUri: serverUrl + APPLE_RETURN_PATH,
  });
}

function google({
  googleWebClientId,
  googleIosClientId,
}: AccountSettings): AskProvider | undefined {
  if (!googleWebClientId || (isIos && !googleIosClientId)) return undefined;
  return googleSignIn(GoogleSignin, {
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
  });
}

export function accountPorts(settings: AccountSettings): AccountPorts {
  return {
    entitlements: storeEntitlements(iapStorefront(iap, isIos ? 'apple' : 'google')),
    identity: { apple: apple(settings), google: google(settings) },
  };
}
