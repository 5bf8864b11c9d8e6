import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionBar, Chip, ChipRow, Column, IconButton, Row, TextField } from '@/components/ui';
import { parseItemEntry, splitLeadingAmount, type ItemEntry } from '@/domain/lists/itemEntry';
import type { ListView } from '@/domain/lists/views';
import { useValidationMessage } from '@/hooks/listDetail/useValidationMessage';
import { useItemSuggestions } from '@/hooks/lists/useFoods';
import { useServices } from '@/services/context';
import { sizes } from '@/theme';

import { DuplicatePrompt } from './DuplicatePrompt';

const SUGGESTION_COUNT = 8;

interface AddItemBarProps {
  list: ListView;
  /** The items of the user's last entry. */
  addedItemIds: string[];
  onAdd: (texts: string[]) => void;
}

export function AddItemBar({ list, addedItemIds, onAdd }: AddItemBarProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getValidationMessage = useValidationMessage();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<ItemEntry['error']>(null);

  function submitText(submittedText: string): void {
    const entry = parseItemEntry(submittedText, list.items.length);
    if (entry.acceptedLines.length > 0) {
      haptics.playSelection();
      onAdd(entry.acceptedLines);
    }
    setText(entry.rejectedLines.join('\n'));
    setError(entry.error);
    inputRef.current?.focus();
  }

  function changeText(nextText: string): void {
    // A line break arrives by a paste or from a hardware keyboard. Rejected lines stay editable.
    if (nextText.split('\n').length > text.split('\n').length) {
      submitText(nextText);
      return;
    }
    setText(nextText);
    setError(null);
  }

  return (
    <ActionBar>
      <DuplicatePrompt list={list} itemIds={addedItemIds} />
      <Suggestions list={list} text={text} onSelect={submitText} />
      <Row align="flex-start">
        <Column isFlexible>
          <TextField
            ref={inputRef}
            isLabelHidden
            label={t('lists.add.label')}
            placeholder={t('lists.add.placeholder')}
            icon="add"
            // A single-line field would drop the line breaks of a pasted list.
            multiline
            numberOfLines={Math.min(3, text.split('\n').length)}
            returnKeyType="next"
            submitBehavior="submit"
            value={text}
            error={getValidationMessage(error)}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(text)}
            style={styles.input}
          />
        </Column>
        {text.trim() === '' ? (
          <IconButton
            variant="primary"
            size={sizes.control}
            icon="barcode-outline"
            accessibilityLabel={t('lists.add.scan')}
            onPress={() => router.push({ pathname: '/scan', params: { listId: list.id } })}
          />
        ) : (
          <IconButton
            variant="primary"
            size={sizes.control}
            icon="arrow-up"
            accessibilityLabel={t('lists.add.submit')}
            onPress={() => submitText(text)}
          />
        )}
      </Row>
    </ActionBar>
  );
}

interface SuggestionsProps {
  list: ListView;
  text: string;
  onSelect: (text: string) => void;
}

/** Completes the typed name. Before any typing, it offers earlier items that the list lacks. */
function Suggestions({ list, text, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { amount, name: partialName } = splitLeadingAmount(text);
  const matches = useItemSuggestions(partialName, SUGGESTION_COUNT);
  const isOnList = (name: string): boolean =>
    list.items.some((item) => !item.purchased && item.name.toLowerCase() === name.toLowerCase());
  const suggestions =
    text === '' ? matches.filter(({ name }) => isKeyboardVisible && !isOnList(name)) : matches;
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ name, illustration }) => (
        <Chip
          key={name}
          label={name}
          illustration={illustration}
          accessibilityLabel={t('lists.add.suggestion', { name })}
          onPress={() => onSelect(`${amount} ${name}`)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 96, paddingTop: 15, paddingBottom: 15 },
});
