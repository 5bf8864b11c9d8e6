import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Column, ErrorState, IconText, Row, Skeleton, Text } from '@/components/ui';
import type { ListView } from '@/domain/lists/views';
import { useInviteActions } from '@/hooks/lists/useInviteActions';
import { useInvite } from '@/hooks/lists/useSharing';
import { createThemedStyles, spacing } from '@/theme';

const CELL_HEIGHT = 52;
const CELL_RADIUS = 10;
const GROUP_LENGTH = 4;

function InviteCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const characters = [...code];
  return (
    <Row
      accessible
      role="img"
      aria-label={t('sharing.invite.codeLabel', { code: characters.join(' ') })}
      gap={spacing.xs}
    >
      {characters.map((character, index) => (
        <View key={index} style={[styles.cell, index === GROUP_LENGTH && styles.groupStart]}>
          <Text variant="heading" color="brand" maxFontSizeMultiplier={1.2}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function InviteCard({ list }: { list: ListView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: invite, error, isFetching, refetch } = useInvite(list.id, list.members.length);
  const { isCopied, copyCode, sendInvite } = useInviteActions(list.name, invite?.code);

  if (error && !invite && !isFetching) {
    return <ErrorState isCompact error={error} onRetry={refetch} />;
  }
  return (
    <Card>
      <Column gap={spacing.md}>
        <Text variant="small" weight="semibold" color="textMuted" align="center">
          {t('sharing.invite.label')}
        </Text>
        {invite ? (
          <InviteCode code={invite.code} />
        ) : (
          <Skeleton height={CELL_HEIGHT} radius={CELL_RADIUS} />
        )}
        <Row justify="center">
          <IconText icon="time-outline">{t('sharing.invite.validity')}</IconText>
        </Row>
        <Row isWrapping style={styles.actions}>
          <Button
            variant="secondary"
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={isCopied ? t('sharing.invite.copied') : t('sharing.invite.copy')}
            isDisabled={!invite}
            style={styles.copyButton}
            onPress={copyCode}
          />
          <Button
            icon="share-outline"
            label={t('sharing.invite.send')}
            isDisabled={!invite}
            style={styles.sendButton}
            onPress={sendInvite}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.brandSubtle,
  },
  groupStart: { marginLeft: spacing.sm },
  actions: { marginTop: spacing.xs },
  copyButton: { flexGrow: 1, minWidth: 110 },
  sendButton: { flexGrow: 8 },
}));
