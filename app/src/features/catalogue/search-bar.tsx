import { MAX_QUERY_LENGTH } from '@lab/core/search/query-length';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { setSearchQuery, useSearchQuery } from './search-query';

function QueryField(props: { ref: Ref<TextInput>; onFocus: () => void }): ReactNode {
  const { t } = useTranslation('catalogue');
  return (
    <SearchField
      {...props}
      label={t('search.label')}
      maxLength={MAX_QUERY_LENGTH}
      value={useSearchQuery()}
      onChangeText={setSearchQuery}
    />
  );
}

interface Props {
  isOpen: boolean;
  setOpen: (isOpen: boolean) => void;
}

export function SearchBar({ isOpen, setOpen }: Props): ReactNode {
  const { t } = useTranslation('catalogue');
  const field = useRef<TextInput>(null);

  function close(): void {
    field.current?.blur();
    setSearchQuery('');
    setOpen(false);
  }
  useAndroidBack(isOpen, close);
  // The next account on this phone must not see what this one looked for.
  useEffect(() => () => setSearchQuery(''), []);

  return (
    <Row gap="xs" style={isOpen && styles.withBack}>
      {isOpen && <IconButton icon={ChevronLeft} label={t('search.close')} onPress={close} />}
      <Column grow>
        <QueryField ref={field} onFocus={() => setOpen(true)} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ withBack: { marginLeft: -space.md } });
