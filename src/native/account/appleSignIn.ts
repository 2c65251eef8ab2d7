import type { appleAuth, AppleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { AskProvider } from '#app/ports/Identity.ts';
import { codeOf } from './codeOf.ts';

// On both platforms the library sends Apple the nonce's SHA-256, which is what the server expects.

type AppleAuth = Pick<typeof appleAuth, 'performRequest' | 'Operation' | 'Scope' | 'Error'>;

export function appleSignIn(apple: AppleAuth): AskProvider {
  return async (nonce) => {
    try {
      const { identityToken, authorizationCode } = await apple.performRequest({
        requestedOperation: apple.Operation.LOGIN,
        requestedScopes: [apple.Scope.EMAIL],
        nonce,
      });
      if (!identityToken) throw new Error('Apple sent no identity token');
      return { idToken: identityToken, authorizationCode };
    } catch (error) {
      if (codeOf(error) === apple.Error.CANCELED) return null;
      throw error;
    }
  };
}

interface WebClient {
  clientId: string;
  redirectUri: string;
}

/** Apple's web page, so that an account made on an iPhone can be reached from Android. */
export function appleWebSignIn(apple: AppleAuthAndroid, client: WebClient): AskProvider {
  return async (nonce) => {
    apple.configure({
      ...client,
      nonce,
      scope: apple.Scope.EMAIL,
      responseType: apple.ResponseType.ALL,
    });
    try {
      const { id_token: idToken, code } = await apple.signIn();
      if (!idToken) throw new Error('Apple sent no identity token');
      return { idToken, authorizationCode: code };
    } catch (error) {
      // The Android module rejects with its code as the message.
      if (error instanceof Error && error.message === apple.Error.SIGNIN_CANCELLED) return null;
      throw error;
    }
  };
}
