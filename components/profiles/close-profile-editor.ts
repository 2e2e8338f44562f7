import type { Href } from 'expo-router';

import { findDestination } from '@/components/navigation/destinations';
import { getPreviousPath } from '@/components/navigation/previous-path';
import { replaceDetailScreen } from '@/components/navigation/replace-detail-screen';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

/** From these destinations the chart is the expected result of Save, so it needs no link back. */
const PATHS_WITHOUT_RETURN_LINK: Href[] = ['/', '/profiles'];

function buildChartHref(from: string | undefined): Href {
  const destination = from && findDestination(from);
  if (!destination || PATHS_WITHOUT_RETURN_LINK.includes(destination.path)) return '/';
  return { pathname: '/', params: { from } };
}

/** Opens a saved profile's diagram, with a link to the screen that opened the editor. */
function openProfileChart(profileId: string): void {
  void updateSettings({ activeProfileId: profileId, hasOnboarded: true, chartSection: 'diagram' });
  replaceDetailScreen(buildChartHref(getPreviousPath()));
}

/** Called after Save. With a `matchRole`, the profile takes that role and does not become active. */
export function closeProfileEditor(profileId: string, matchRole: string | undefined): void {
  if (matchRole !== 'bride' && matchRole !== 'groom') return openProfileChart(profileId);
  const { matchingProfileIds } = useSettings.getState();
  void updateSettings({ matchingProfileIds: { ...matchingProfileIds, [matchRole]: profileId } });
  replaceDetailScreen('/matching');
}
