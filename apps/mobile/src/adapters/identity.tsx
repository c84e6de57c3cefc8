import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { env } from '@/config/env';
import { generateId } from '@/lib/ids';
import { radius, size } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

/** Each request resolves to null when the user cancels. */
export interface IdentityAdapter {
  /** Null where the platform has no Sign in with Apple. */
  AppleButton: ComponentType<{ onPress: () => void }> | null;
  requestAppleCredential(): Promise<Schemas['AppleCredentialRequest'] | null>;
  requestGoogleCredential(): Promise<Schemas['GoogleCredentialRequest'] | null>;
}

const { AppleAuthenticationButtonStyle: ButtonStyle, AppleAuthenticationScope: Scope } =
  AppleAuthentication;

function AppleButton({ onPress }: { onPress: () => void }) {
  const { scheme } = useTheme();
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={radius.control}
      style={styles.appleButton}
      onPress={onPress}
    />
  );
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const nativeIdentity: IdentityAdapter = {
  AppleButton: Platform.OS === 'ios' ? AppleButton : null,

  async requestAppleCredential() {
    const nonce = generateId();
    try {
      const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
        nonce,
        requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
      });
      if (!identityToken) throw new Error('Apple returned no identityToken');
      return {
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? '',
        displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
      };
    } catch (error) {
      if (isAppleCancellation(error)) return null;
      throw error;
    }
  },

  async requestGoogleCredential() {
    GoogleSignin.configure({
      webClientId: env.googleWebClientId,
      iosClientId: env.googleIosClientId,
    });
    await GoogleSignin.hasPlayServices();
    // Otherwise Google reuses the previous account without showing its chooser.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    if (!response.data.idToken) throw new Error('Google returned no idToken');
    return { identityToken: response.data.idToken };
  },
};

const styles = StyleSheet.create({ appleButton: { height: size.button } });
