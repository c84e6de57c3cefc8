import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { BusyOverlay } from '@/components/busy-overlay';
import { Logo } from '@/components/logo';
import { Notice } from '@/components/notice';
import { RowContent } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';
import { radius, spacing } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

import { GoogleButton } from './google-button';
import { SignInIllustration } from './sign-in-illustration';

const BENEFITS = [
  { key: 'qr', icon: 'qr-code-outline' },
  { key: 'balance', icon: 'wallet-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** On a shorter screen the sign-in buttons need the illustration's space. */
const ILLUSTRATION_MIN_SCREEN_HEIGHT = 740;

function useSignIn() {
  const { adapters, api, session } = useServices();
  const { runAction } = useAction();
  const [isVerifying, setIsVerifying] = useState(false);

  async function startSession(response: Promise<Schemas['Session']>) {
    setIsVerifying(true);
    try {
      session.setState({ session: await response, isExpired: false });
    } finally {
      setIsVerifying(false);
    }
  }

  return {
    isVerifying,
    signInWithApple: () =>
      runAction(async () => {
        const body = await adapters.identity.requestAppleCredential();
        if (body) await startSession(unwrapResponse(api.POST('/auth/apple', { body })));
      }),
    signInWithGoogle: () =>
      runAction(async () => {
        const body = await adapters.identity.requestGoogleCredential();
        if (body) await startSession(unwrapResponse(api.POST('/auth/google', { body })));
      }),
  };
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { adapters, session } = useServices();
  const { AppleButton } = adapters.identity;
  const isExpired = useStore(session, (state) => state.isExpired);
  const { isVerifying, signInWithApple, signInWithGoogle } = useSignIn();

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <LinearGradient
        colors={[colors.summaryStart, colors.summaryEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}
      >
        {height / fontScale >= ILLUSTRATION_MIN_SCREEN_HEIGHT && <SignInIllustration />}
        <Column gap="xs">
          <Inline gap="sm">
            <Logo size={48} color={colors.onSummary} />
            <Text variant="amount" color="onSummary" role="heading">
              Skarbik
            </Text>
          </Inline>
          <Text color="onSummarySecondary">{t('auth.tagline')}</Text>
        </Column>
      </LinearGradient>

      <Column gap="xxl" style={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Column gap="lg">
          {BENEFITS.map(({ key, icon }) => (
            <RowContent
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`auth.benefits.${key}.title`)}
              subtitle={t(`auth.benefits.${key}.message`)}
            />
          ))}
        </Column>
        <Column>
          {isExpired && <Notice tone="info" message={t('auth.sessionExpired')} />}
          {AppleButton && <AppleButton onPress={() => void signInWithApple()} />}
          <GoogleButton onPress={() => void signInWithGoogle()} />
          <Caption align="center">{t('auth.disclaimer')}</Caption>
        </Column>
      </Column>
      <BusyOverlay isVisible={isVerifying} />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.summaryEnd,
  },
  body: { padding: spacing.xxl },
}));
