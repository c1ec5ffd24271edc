import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';
import { space } from './theme';
import { useRoom } from './use-room';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Where it fits, its label doubles as the placeholder. `trailing` shows while it is empty. */
export function SearchField({ trailing, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <View style={styles.clear}>
      <IconButton
        icon={X}
        color="muted"
        label={t('clear')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={useRoom().tight ? t('search') : props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={200}
      trailing={props.value ? clear : trailing}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -1, marginRight: -space.md } });
