import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaravaliMark } from '@/components/branding/TaravaliMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { FormSubmission } from '@/lib/features/account/use-account-form';
import { useIsOnline } from '@/lib/platform/query/use-is-online';

interface Props extends PropsWithChildren {
  title: string;
  description: string;
  submitLabel: string;
  submission: FormSubmission;
  /** Links to the other steps. */
  footer: ReactNode;
}

export function AuthFormLayout({
  title,
  description,
  submitLabel,
  submission,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(title);
  return (
    <View className="w-full max-w-[440px] gap-4 self-center md:pt-8">
      <View className="items-center gap-1 pt-2">
        <TaravaliMark size={56} />
        <Text variant="heading" className="mt-2 w-full text-center">
          {title}
        </Text>
        <Text variant="muted" className="w-full max-w-[360px] text-center">
          {description}
        </Text>
      </View>
      <Card className="gap-4">
        {children}
        {!isOnline && (
          <Notice tone="warning" icon="cloud-offline-outline" message={t('needsConnection')} />
        )}
        {isOnline && submission.errorMessage ? (
          <Notice tone="danger" message={submission.errorMessage} />
        ) : null}
        <Button
          label={submitLabel}
          isBusy={submission.isSubmitting}
          onPress={submission.submitForm}
        />
      </Card>
      <View className="gap-2 px-4">{footer}</View>
    </View>
  );
}
