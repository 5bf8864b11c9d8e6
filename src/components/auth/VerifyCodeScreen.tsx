import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Column,
  IconTile,
  NavigationBar,
  Screen,
  Text,
  useSnackbar,
} from '@/components/ui';
import { findSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/signInCode';
import { useSendSignInCode, useVerifySignInCode } from '@/hooks/account/useEmailSignIn';
import { useClipboard } from '@/hooks/useClipboard';
import { useCountdown } from '@/hooks/useCountdown';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { CodeField } from './CodeField';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: unknown) => void;
}

function ResendButton({ email, onSent, onError }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const sendCode = useSendSignInCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  function handleSent(): void {
    restart();
    showSnackbar({ message: t('auth.code.resent') });
    onSent();
  }

  return (
    <Button
      variant="text"
      size="medium"
      label={
        remainingSeconds > 0
          ? t('auth.code.resendIn', { seconds: remainingSeconds })
          : t('auth.code.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={sendCode.isPending}
      onPress={() => sendCode.mutate(email, { onSuccess: handleSent, onError })}
    />
  );
}

interface VerifyCodeScreenProps {
  email: string;
  /** Set when the code confirms an Apple or Google sign-in. */
  linkToken?: string;
}

export function VerifyCodeScreen({ email, linkToken }: VerifyCodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const clipboard = useClipboard();
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifySignInCode(email, linkToken);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const showError = (cause: unknown) => setError(getErrorMessage(cause));

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
      setError(t('auth.code.incomplete'));
    } else {
      verifyCode.mutate(enteredCode, { onError: showError });
    }
  }

  function changeCode(newCode: string): void {
    // A seventh digit leaves the code as it is, and must not spend another attempt.
    if (newCode === code || verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    setError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findSignInCode(await clipboard.getText());
    if (pastedCode) {
      changeCode(pastedCode);
    } else {
      setError(t('auth.code.nothingToPaste'));
    }
  }

  function clearCode(): void {
    setCode('');
    setError(undefined);
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <ActionBar>
          <Button
            label={t('auth.code.submit')}
            isLoading={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
        </ActionBar>
      }
    >
      <Column gap={spacing.lg} style={styles.content}>
        <Column gap={spacing.sm} align="center">
          <IconTile icon="mail-unread-outline" size={56} />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {t('auth.code.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t('auth.code.sentTo')}
            {'\n'}
            <Text weight="semibold">{email}</Text>
          </Text>
        </Column>
        <CodeField code={code} error={error} onChange={changeCode} />
        <Column gap={spacing.xs} align="center">
          <Button
            variant="tonal"
            size="medium"
            icon="clipboard-outline"
            label={t('auth.code.paste')}
            style={styles.pasteButton}
            onPress={pasteCode}
          />
          <ResendButton email={email} onSent={clearCode} onError={showError} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.sm },
  pasteButton: { paddingHorizontal: spacing.xl },
});
