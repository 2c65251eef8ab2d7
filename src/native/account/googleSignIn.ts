import type { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { AskProvider } from '#app/ports/Identity.ts';

type GoogleApi = Pick<
  typeof GoogleSignin,
  'configure' | 'hasPlayServices' | 'signIn' | 'signOut' | 'clearCachedAccessToken'
>;

interface GoogleClients {
  /** Android asks for its token under the web client's id. */
  webClientId: string;
  iosClientId?: string;
}

/** The library cannot send a nonce, so the server takes each of Google's tokens only once. */
export function googleSignIn(google: GoogleApi, clients: GoogleClients): AskProvider {
  return async () => {
    google.configure(clients);
    await google.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await google.signIn();
    if (response.type === 'cancelled') return null;

    const { idToken } = response.data;
    if (!idToken) throw new Error('Google sent no identity token');
    // Our own session takes over. Forgetting Google's brings a fresh token and a choice of account next time.
    await google.clearCachedAccessToken(idToken).catch(() => undefined);
    await google.signOut().catch(() => undefined);
    return { idToken, authorizationCode: null };
  };
}
