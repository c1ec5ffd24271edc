import type { Found } from '@lab/core/search/search-tests';
import Keyboard from 'lucide-react-native/icons/keyboard';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Says what was searched for instead. Draws nothing for a query that was taken as typed. */
export function CorrectionNotice({ found: { correction, tests } }: { found: Found }): ReactNode {
  const { t } = useTranslation('catalogue');
  if (!correction) return null;
  return (
    <Row gap="md" role="status" aria-live="polite">
      <Icon icon={correction.kind === 'layout' ? Keyboard : SpellCheck} size={24} />
      <Column grow>
        <Text variant="secondary">
          {t('search.showing')}{' '}
          <Text variant="secondary" strong>
            {t('quoted', { text: correction.query })}
          </Text>
        </Text>
        <Text variant="label" color="muted">
          {t(`search.corrected.${correction.kind}`)} · {t('search.found', { total: tests.length })}
        </Text>
      </Column>
    </Row>
  );
}
