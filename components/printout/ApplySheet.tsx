import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Table } from '@/components/ui/Table';
import type { ColumnDefinition } from '@/components/ui/table-types';
import { Text } from '@/components/ui/Text';
import type { Explanation } from '@/lib/features/printout/diagnose-printout';
import { type ChangeRow, listChangeRows } from '@/lib/features/printout/explanation-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  explanation: Explanation;
  current: Explanation;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ApplySheet({ explanation, current, ...actions }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { name } = current.variant.profile;
  const columns: ColumnDefinition<ChangeRow>[] = [
    {
      header: t('printout:apply.columns.label'),
      flex: 3,
      renderCell: ({ label }) => <Text variant="caption">{label}</Text>,
    },
    {
      header: t('printout:apply.columns.before'),
      flex: 4,
      renderCell: ({ before }) => <Text>{before}</Text>,
    },
    {
      header: t('printout:apply.columns.after'),
      flex: 4,
      renderCell: ({ before, after }) =>
        before === after ? (
          <Text variant="muted">{t('printout:apply.unchanged')}</Text>
        ) : (
          <Text variant="label">{after}</Text>
        ),
    },
  ];
  return (
    <ConfirmSheet
      {...actions}
      title={t('printout:apply.title')}
      message={t('printout:apply.message')}
      confirmLabel={t('printout:apply.confirm')}
    >
      {explanation.settingCauses.length > 0 && (
        <Notice tone="warning" message={t('printout:apply.everyProfile', { name })} />
      )}
      {explanation.variant.cause && <Notice message={t('printout:apply.oneProfile', { name })} />}
      <Table
        label={t('printout:apply.table')}
        columns={columns}
        rows={listChangeRows(explanation, current, locale)}
        getRowKey={({ label }) => label}
      />
    </ConfirmSheet>
  );
}
