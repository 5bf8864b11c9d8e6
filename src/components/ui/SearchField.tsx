import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            accessibilityLabel={t('common.actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
