import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@/styles/tokens';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldHandle {
  /** Replaces the text, and reports it through `onChangeText`. */
  setText(text: string): void;
}

interface SearchFieldProps {
  ref?: Ref<SearchFieldHandle>;
  label: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

/** The input is uncontrolled and has no `maxLength`: either can break pinyin input on iOS. */
export function SearchField({ ref, label, autoFocus, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasText, setHasText] = useState(false);
  // An uncontrolled input takes new text only when it mounts, so `key` changes with the text.
  const [preset, setPreset] = useState({ key: 0, text: '' });

  function reportText(text: string) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current?.clear();
    // Android applies `defaultValue` again at the next layout, unless the user has typed.
    setPreset({ ...preset, text: '' });
    reportText('');
  }

  useImperativeHandle(ref, () => ({
    setText(text) {
      setPreset({ key: preset.key + 1, text });
      setIsFocused(false);
      reportText(text);
    },
  }));

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color={colors.textSecondary} size={18} />
      <AppTextInput
        key={preset.key}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        defaultValue={preset.text}
        autoFocus={autoFocus && preset.key === 0}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={reportText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hasText && (
        <IconButton icon="close-circle" label={t('common.clearText')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
}));
