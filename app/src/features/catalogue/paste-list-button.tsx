import { MAX_QUERY_LENGTH } from '@lab/core/search/query-length';
import { splitList } from '@lab/core/search/split-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { setSearchQuery } from './search-query';

/** Takes a list with its line breaks, which the one-line search field would lose. */
export function PasteListButton(): ReactNode {
  const { t } = useTranslation('catalogue');
  /** Null while the sheet is closed. */
  const [text, setText] = useState<string | null>(null);
  const items = splitList(text ?? '');

  function search(): void {
    setText(null);
    setSearchQuery(items.join('; '));
  }

  return (
    <>
      <RowsCard>
        <ListRow
          icon={ClipboardList}
          title={t('list.paste')}
          subtitle={t('list.example')}
          onPress={() => setText('')}
        />
      </RowsCard>
      {text !== null && (
        <Sheet
          title={t('list.title')}
          dirty={items.length > 0}
          onClose={() => setText(null)}
          footer={<Button label={t('list.find')} disabled={items.length === 0} onPress={search} />}
        >
          <TextField
            multiline
            autoFocus
            autoCorrect={false}
            numberOfLines={6}
            label={t('list.field')}
            hint={t('list.hint')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </Sheet>
      )}
    </>
  );
}
