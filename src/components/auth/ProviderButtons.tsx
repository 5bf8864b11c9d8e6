import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PendingLink } from '@/api/generated';
import { Column, Divider, ErrorState, Row } from '@/components/ui';
import { useIdentityClients, useProviderSignIn } from '@/hooks/account/useProviderSignIn';
import { sizes, spacing, useTheme } from '@/theme';

function confirmLink(link: PendingLink | undefined): void {
  if (link) router.push({ pathname: '/verify-code', params: link });
}

/** The "or continue with" divider and the Apple and Google buttons. */
export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const clients = useIdentityClients();
  const signIn = useProviderSignIn();
  if (clients.length === 0) return null;

  return (
    <Column gap={spacing.lg}>
      <Divider label={t('settings.signIn.continueWith')} />
      {signIn.isPending ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.brand}
          style={styles.progress}
        />
      ) : (
        <Row gap={spacing.md} isWrapping>
          {clients.map((client) => (
            <View key={client.provider} style={styles.button}>
              <client.Button
                isDark={scheme === 'dark'}
                onPress={() => signIn.mutate(client, { onSuccess: confirmLink })}
              />
            </View>
          ))}
        </Row>
      )}
      {signIn.error && <ErrorState isCompact error={signIn.error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Google's native button has a fixed width, and then takes a row of its own.
  button: { flexGrow: 1, minWidth: 140 },
  progress: { height: sizes.control },
});
