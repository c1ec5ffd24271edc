import { MAX_TEXT_LENGTH, MAX_VALUE_LENGTH, type SheetRow } from '@lab/core/api/results-entry';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { OptionsSheet } from '../../../ui/select';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { fonts, space, typography } from '../../../ui/theme';
import { useValueWords } from './row-words';

export const NUMBER_INPUT = {
  // The decimal keypads have no "<" and no minus. These have them, and show the digits at once.
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
  } as const),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

const DIGIT_WIDTH = 13;
const USUAL_DIGITS = 6;
const WORDS_WIDTH = 140;

interface Props {
  row: SheetRow;
  text: string;
  /** Takes words as well as numbers. */
  wordy: boolean;
  invalid: boolean;
  onChange: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

export function ValueField(props: Props): ReactNode {
  const { row, text, wordy, invalid, onChange, onFocus, onSubmit, ref } = props;
  const { t } = useTranslation('operator');
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const name = format.name(row);
  const unit = format.pick(row.unit, row.unitEn);
  const words = useValueWords(row);
  const answers = row.answers.map((value) => ({ value, label: words(value) }));
  const inLabsWords = (shown: string): string =>
    answers.find(({ label }) => label === shown)?.value ?? shown;
  const { fontScale } = useWindowDimensions();
  // A field that hid a digit would show another number.
  const width = Math.max(text.length, USUAL_DIGITS) * DIGIT_WIDTH * fontScale + space.xxl;
  const chooser = row.answers.length > 0 && (
    <View style={styles.chooser}>
      <IconButton
        icon={ChevronDown}
        color="muted"
        label={t('entry.answers', { name })}
        onPress={() => setChoosing(true)}
      />
    </View>
  );

  function type(typed: string): void {
    // A pasted cell of a spreadsheet brings control characters, which no draft may hold.
    onChange(inLabsWords(typed.replace(/\p{Cc}/gu, ' ')));
  }

  return (
    <Row wrap style={styles.reading}>
      <View
        style={[styles.box, wordy ? { flexGrow: 1, width: WORDS_WIDTH * fontScale } : { width }]}
      >
        <TextField
          ref={ref}
          hideLabel
          label={name}
          invalid={invalid}
          value={row.answers.includes(text) ? words(text) : text}
          {...NUMBER_INPUT}
          {...(wordy && { keyboardType: 'default' })}
          maxLength={wordy ? MAX_TEXT_LENGTH : MAX_VALUE_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web knows only this older name of `submitBehavior`.
          blurOnSubmit={false}
          selectTextOnFocus={Platform.OS !== 'web'}
          trailing={chooser}
          style={wordy ? styles.words : styles.number}
          onChangeText={type}
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
        />
      </View>
      {!!unit && (
        <Text variant="secondary" color="muted">
          {unit}
        </Text>
      )}
      {choosing && (
        <OptionsSheet
          label={name}
          options={answers}
          value={inLabsWords(text)}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: { columnGap: space.md, rowGap: space.xs },
  box: { maxWidth: '100%' },
  number: { fontFamily: fonts.strong, fontSize: typography.heading.fontSize, textAlign: 'right' },
  words: { fontFamily: fonts.strong },
  chooser: { marginVertical: -1, marginHorizontal: -space.md },
});
