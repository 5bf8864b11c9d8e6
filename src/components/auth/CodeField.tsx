import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Column, Row, Text, useAnnouncement } from '@/components/ui';
import { getEditedSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/signInCode';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One input, which the system can paste into and autofill, drawn as a cell for each digit. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : -1;
  useAnnouncement(error);

  return (
    <Column gap={spacing.md}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <Text variant="heading">{code[index] ?? ''}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={(text) => onChange(getEditedSignInCode(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <Text
        role={error ? 'alert' : undefined}
        variant="small"
        color={error ? 'error' : 'textMuted'}
        align="center"
      >
        {error ?? t('auth.code.hint')}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputFill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  activeCell: { borderWidth: 2, borderColor: colors.buttonFill },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02, fontSize: 1 },
}));
