import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DisplayNameField, displayNameSchema } from '@/components/sharing/DisplayNameField';
import {
  Avatar,
  BottomSheet,
  Button,
  Column,
  ErrorState,
  HeroCard,
  Icon,
  Row,
  Text,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useUpdateUser } from '@/hooks/account/useUpdateUser';
import { spacing } from '@/theme';

const formSchema = z.object({ displayName: displayNameSchema });

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const title = displayName || t('settings.profile.addName');
  return (
    <>
      <HeroCard
        accessibilityLabel={t('settings.profile.editLabel', { name: title, email })}
        onPress={() => setIsEditing(true)}
      >
        <Row gap={spacing.lg}>
          <Avatar name={displayName || email} size={56} />
          <Column isFlexible>
            <Text variant="heading" color="onHero" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="onHeroMuted" numberOfLines={2}>
              {email}
            </Text>
          </Column>
          <Icon name="create-outline" color="onHeroMuted" />
        </Row>
      </HeroCard>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((values) => updateUser.mutate(values, { onSuccess: onClose }));
  return (
    <BottomSheet
      title={t('settings.profile.sheetTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={updateUser.isPending}
          onPress={submitForm}
        />
      }
    >
      <Controller
        control={control}
        name="displayName"
        render={({ field: { value, onChange }, fieldState }) => (
          <DisplayNameField
            value={value}
            isInvalid={fieldState.invalid}
            onChange={onChange}
            onSubmit={submitForm}
          />
        )}
      />
      {updateUser.error && <ErrorState isCompact error={updateUser.error} />}
    </BottomSheet>
  );
}
