import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

import type { EntryEditorProps } from './EntryEditor';

/** The editor of a journal entry. It loads on first use, because Chart must not import zod. */
export function EntrySheet(props: EntryEditorProps): ReactElement | null {
  const { t } = useTranslation('journal');
  const editor = useLazyModule('entry-editor', () => import('./EntryEditor'));
  if (editor.data) return <editor.data.EntryEditor {...props} />;
  if (!editor.isError) return null;
  return (
    <Sheet title={t('title')} onClose={props.onClose}>
      <QueryContent query={editor}>{() => null}</QueryContent>
    </Sheet>
  );
}
