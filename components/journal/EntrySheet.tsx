import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

import type { EntryEditorProps } from './EntryEditor';

function importEditor(): Promise<typeof import('./EntryEditor')> {
  return import('./EntryEditor');
}

/** The editor of a journal entry. Its code is loaded on first use. */
export function EntrySheet(props: EntryEditorProps): ReactElement | null {
  const { t } = useTranslation('journal');
  const editor = useLazyModule('entry-editor', importEditor);
  if (editor.data) return <editor.data.EntryEditor {...props} />;
  if (!editor.isError) return null;
  return (
    <Sheet title={t('title')} onClose={props.onClose}>
      <QueryContent query={editor}>{() => null}</QueryContent>
    </Sheet>
  );
}
