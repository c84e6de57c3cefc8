import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IdentityAdapter } from '@/adapters/identity';
import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Avatar } from '@/components/tile';
import { Touchable } from '@/components/touchable';
import { radius, size, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { askInSheet } from './sheets';

/** The subjects match the server's seed. */
const TEST_LOGINS = [
  { subject: 'treasurer', name: 'Anna Nowak', description: 'Treasurer, and a parent too' },
  { subject: 'twins-parent', name: 'Marta Lis', description: 'Parent of twins' },
  { subject: 'parent', name: 'Ewa Kowalska', description: 'Parent of one child' },
  { subject: 'teacher', name: 'Barbara Zielińska', description: 'Teacher' },
  { subject: 'newcomer', name: 'Karol Wiśniewski', description: 'No class yet' },
];

function chooseTestLogin() {
  return askInSheet<{ identityToken: string; nonce: string }>('Test logins', (answer) => (
    <RowGroup>
      {TEST_LOGINS.map(({ subject, name, description }) => (
        <Row
          key={subject}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={description}
          onPress={() => answer({ identityToken: `test-login:${subject}:${name}`, nonce: 'test' })}
        />
      ))}
    </RowGroup>
  ));
}

function AppleButton({ onPress }: { onPress: () => void }) {
  const { i18n } = useTranslation();
  const backgroundColor = useTheme().scheme === 'dark' ? '#FFFFFF' : '#000000';
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Icon name="logo-apple" color="card" />
      <Text variant="button" color="card" maxFontSizeMultiplier={1.3}>
        {i18n.language === 'pl' ? 'Zaloguj się przez Apple' : 'Sign in with Apple'}
      </Text>
    </Touchable>
  );
}

export const testIdentity: IdentityAdapter = {
  AppleButton,
  requestAppleCredential: chooseTestLogin,
  requestGoogleCredential: chooseTestLogin,
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
  },
});
