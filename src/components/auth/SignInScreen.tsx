import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Column, Logo, Row, Text } from '@/components/ui';
import { usePendingInviteCode } from '@/hooks/account/usePendingInvite';
import { sizes, spacing } from '@/theme';

import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { SignInHero } from './SignInHero';

/** Keeps the field's error and the button below it above the keyboard. */
const KEYBOARD_OFFSET = sizes.control + 2 * spacing.xxl;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasPendingInvite = usePendingInviteCode() !== null;
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <SignInHero />
      <Column gap={spacing.lg} style={[styles.form, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Column gap={spacing.sm} align="center" style={styles.brand}>
          <Row gap={10}>
            <Logo />
            <Text role="heading" variant="title">
              {t('auth.appName')}
            </Text>
          </Row>
          <Text color="textMuted" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        {hasPendingInvite && (
          <Banner tone="info" icon="people-outline" message={t('auth.pendingInvite')} />
        )}
        <EmailForm
          onCodeSent={(email) => router.push({ pathname: '/verify-code', params: { email } })}
        />
        <ProviderButtons />
        <Text variant="micro" color="textMuted" align="center">
          {t('auth.email.hint')}
        </Text>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { padding: spacing.xl },
  brand: { marginBottom: spacing.sm },
});
