import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createStyleHook,
  iconSizes,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textStyles,
  useColors,
} from '../../theme';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. Defaults to "Search". */
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const label = placeholder ?? t('search');
  return (
    <View style={styles.field}>
      <Search size={iconSizes.medium} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    padding: 0,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
}));
