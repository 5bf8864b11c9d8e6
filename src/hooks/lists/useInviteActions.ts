import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createInviteLink } from '@/domain/inviteCode';
import { useServices } from '@/services/context';

export function useInviteActions(listName: string, code: string | undefined) {
  const { t } = useTranslation();
  const { clipboard, haptics, shareSheet } = useServices();
  const [copiedCode, setCopiedCode] = useState<string>();

  async function copyCode(): Promise<void> {
    if (code) {
      await clipboard.setText(code);
      haptics.playSuccess();
      setCopiedCode(code);
    }
  }

  async function sendInvite(): Promise<void> {
    if (code) {
      const link = createInviteLink(code);
      await shareSheet.shareText(t('sharing.invite.message', { listName, code, link }));
    }
  }

  return { isCopied: code !== undefined && code === copiedCode, copyCode, sendInvite };
}
