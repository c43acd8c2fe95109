import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { RoundButton } from '../../../shared/components/RoundButton';
import {
  colors,
  radius,
  sizes,
  space,
  typography,
} from '../../../shared/constants/theme';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchBox({ text, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={t('search.label')}
        autoFocus={text === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.5}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {text !== '' && (
        <RoundButton
          kind="plain"
          icon="close"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.edge,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingLeft: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
