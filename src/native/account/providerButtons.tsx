import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import type { ProviderButtonProps } from '#app/ports/Identity.ts';

export function ContinueWithApple({ scheme, height, onPress }: ProviderButtonProps): ReactNode {
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={height / 2}
      style={{ width: '100%', height }}
      onPress={() => onPress()}
    />
  );
}

export function SignInWithGoogle({ scheme, height, onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={scheme}
      style={{ width: '100%', height }}
      onPress={() => onPress()}
    />
  );
}
