import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeAccountError } from '@/lib/features/account/account-text';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  attemptId: string;
  onRestart: () => void;
}

export function CodeStepActions({ attemptId, onRestart }: Props): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const { backend } = useServices();
  const resend = useMutation({
    mutationFn: () => backend.resendCode({ attemptId, language: locale.language }),
  });
  return (
    <>
      {resend.isSuccess && <Notice tone="warning" icon="mail-outline" message={t('code.resent')} />}
      {resend.isError && (
        <Notice tone="danger" message={describeAccountError(resend.error, locale)} />
      )}
      <Button
        variant="secondary"
        label={t('code.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button variant="plain" label={t('code.restart')} onPress={onRestart} />
    </>
  );
}
