import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { formatFileName } from '@/lib/platform/i18n/format-file-name';
import { useServices } from '@/lib/platform/services/services-context';

/** Captures a view as a PNG that is named after `subject`, and opens the share sheet. */
export function useSharePicture(subject: string): UseMutationResult<void, Error, View> {
  const { t } = useTranslation('picture');
  const { pictureExporter } = useServices();
  const fileName = formatFileName(t('fileName', { subject }), 'png');
  return useMutation({
    mutationFn: (view: View) => pictureExporter.sharePicture({ view, fileName }),
  });
}
