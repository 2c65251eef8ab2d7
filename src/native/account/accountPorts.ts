import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import type { AccountPorts } from '#app/ports/AccountPorts.ts';
import type { ProviderSignIn } from '#app/ports/Identity.ts';
import { APPLE_RETURN_PATH } from '#core/access/signIn.ts';
import { appleSignIn, appleWebSignIn } from './appleSignIn.ts';
import { googleSignIn } from './googleSignIn.ts';
import { iapStorefront } from './iapStorefront.ts';
import { ContinueWithApple, SignInWithGoogle } from './providerButtons.tsx';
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

function apple({ serverUrl, appleServicesId }: AccountSettings): ProviderSignIn | undefined {
  if (isIos) return { ask: appleSignIn(appleAuth), Button: ContinueWithApple };
  if (!appleServicesId || !appleAuthAndroid.isSupported) return undefined;
  const client = { clientId: appleServicesId, redirectUri: serverUrl + APPLE_RETURN_PATH };
  return { ask: appleWebSignIn(appleAuthAndroid, client) };
}

function google({
  googleWebClientId,
  googleIosClientId,
}: AccountSettings): ProviderSignIn | undefined {
  if (!googleWebClientId || (isIos && !googleIosClientId)) return undefined;
  const clients = { webClientId: googleWebClientId, iosClientId: googleIosClientId };
  return { ask: googleSignIn(GoogleSignin, clients), Button: SignInWithGoogle };
}

export function accountPorts(settings: AccountSettings): AccountPorts {
  return {
    entitlements: storeEntitlements(iapStorefront(iap, isIos ? 'apple' : 'google')),
    identity: { apple: apple(settings), google: google(settings) },
  };
}
