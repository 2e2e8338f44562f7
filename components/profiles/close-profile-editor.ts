import { router, type Href } from 'expo-router';

import { findDestination } from '@/components/navigation/destinations';
import { openRoute } from '@/components/navigation/open-route';
import { getPreviousPath } from '@/components/navigation/previous-path';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

/** From these destinations the chart is the expected result of Save, so it needs no link back. */
const PATHS_WITHOUT_RETURN_LINK: Href[] = ['/', '/profiles'];

function buildChartHref(from: string | undefined): Href {
  const destination = from && findDestination(from);
  if (!destination || PATHS_WITHOUT_RETURN_LINK.includes(destination.path)) return '/';
  return { pathname: '/', params: { from } };
}

function replaceEditor(href: Href): void {
  // After a deep link the editor is the only screen, and must not stay under `href`.
  if (router.canDismiss()) openRoute(href);
  else router.replace(href);
}

/** Opens a saved profile's diagram, with a link to the screen that opened the editor. */
function openProfileChart(profileId: string): void {
  void updateSettings({ activeProfileId: profileId, hasOnboarded: true, chartSection: 'diagram' });
  replaceEditor(buildChartHref(getPreviousPath()));
}

/** Called after Save. With a `matchRole`, the profile takes that role and does not become active. */
export function closeProfileEditor(profileId: string, matchRole: string | undefined): void {
  if (matchRole !== 'bride' && matchRole !== 'groom') return openProfileChart(profileId);
  const { matchingProfileIds } = useSettings.getState();
  void updateSettings({ matchingProfileIds: { ...matchingProfileIds, [matchRole]: profileId } });
  replaceEditor('/matching');
}
