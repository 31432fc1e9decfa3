import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Caption } from '@/components/ui/Caption';
import { FieldError } from '@/components/ui/FieldError';
import { RetryButton } from '@/components/ui/RetryButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, type SavedItem } from '@/domain/savedItem';
import { useSavedItems } from '@/hooks/useSavedItems';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

/** Stores every edit as it is typed, so leaving the screen or the app loses nothing. `children` share the counter's row. */
export function NoteEditor({ item, name, children }: PropsWithChildren<{ item: SavedItem; name: string }>) {
  const { t } = useTranslation();
  const { updateNote, unwrittenItemIds } = useSavedItems();
  const [isFocused, setIsFocused] = useState(false);
  const [wasEditRefused, setWasEditRefused] = useState(false);

  // `maxLength` would silently cut pasted text, and it counts an emoji as two or more characters.
  function changeNote(note: string): void {
    const isTooLong = countGraphemes(note) > MAX_NOTE_LENGTH;
    setWasEditRefused(isTooLong);
    if (!isTooLong) updateNote(item.id, note);
  }

  return (
    <>
      <TextField
        multiline
        icon="edit"
        accessibilityLabel={t('common.labelledValue', { label: t('saved.note'), value: name })}
        placeholder={t('saved.notePlaceholder')}
        value={item.note}
        onChangeText={changeNote}
        onFocusChange={setIsFocused}
      />
      {wasEditRefused && <FieldError message={t('saved.noteTooLong', { limit: MAX_NOTE_LENGTH })} />}
      {unwrittenItemIds.includes(item.id) && (
        <>
          <FieldError message={t('saved.noteWriteFailed')} />
          <RetryButton onPress={() => updateNote(item.id, item.note)} />
        </>
      )}
      <View style={[commonStyles.wrappingRow, styles.footer]}>
        {children}
        {(isFocused || item.note !== '') && (
          <Caption>
            {t('saved.noteLength', { length: countGraphemes(item.note), limit: MAX_NOTE_LENGTH })}
          </Caption>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', rowGap: 0, marginBottom: -spacing.sm },
});
