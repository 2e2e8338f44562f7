import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharePictureButton } from '@/components/picture/SharePictureButton';
import { PdfButton } from '@/components/report/PdfButton';
import { MATCH_ROLES } from '@/lib/domain/astrology';
import { getMatchNames, type ProfileMatch } from '@/lib/features/matching/profile-match';

import { MatchPdfSheet } from './MatchPdfSheet';
import { MatchPicture } from './MatchPicture';

export function MatchShareActions({ match }: { match: ProfileMatch }): ReactElement {
  const { t } = useTranslation('matching');
  const [isPdfSheetOpen, setIsPdfSheetOpen] = useState(false);
  return (
    <View className="-my-2 max-w-full flex-row items-center">
      <SharePictureButton
        subject={t('title')}
        headline={t('pair', getMatchNames(match))}
        profiles={MATCH_ROLES.map((role) => match.charts[role].profile)}
      >
        <MatchPicture match={match} />
      </SharePictureButton>
      <PdfButton onPress={() => setIsPdfSheetOpen(true)} />
      {isPdfSheetOpen && <MatchPdfSheet match={match} onClose={() => setIsPdfSheetOpen(false)} />}
    </View>
  );
}
