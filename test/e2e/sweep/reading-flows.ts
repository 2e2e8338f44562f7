import { submitMessage } from '../support/chat';
import { openTab } from '../support/navigation';
import { checkSheet, getButton, openWithRecords } from './flow-steps';

export async function visitReadings(page, checkScreen) {
  await openWithRecords(page, '/horoscope');
  await page.getByText('Lucky Guide').first().waitFor();
  await checkScreen('Horoscope');
  await checkSheet(page, checkScreen, /^Why this reading\? Moon in/);
  await checkSheet(page, checkScreen, /change sign/);
  await page.getByRole('tab', { name: 'Month' }).click();
  await checkScreen('Monthly horoscope');
  await page.goto('/horoscope?period=day&date=2027-08-02');
  await page.getByText('A day that matters').waitFor();
  await checkScreen('Horoscope on an eclipse');
  await page.getByRole('tab', { name: 'For you' }).click();
  await page.getByText('What changes next').waitFor();
  await checkScreen('For you');
  await checkSheet(page, checkScreen, /^Why\? /);
  await getButton(page, /^Life timeline/).click();
  await page.getByText('Saturn returns', { exact: true }).waitFor();
  await checkScreen('Life timeline');
  await getButton(page, /^\w+ sub-period of/).click();
  await getButton(page, /^Why\? /).waitFor();
  await checkScreen('Passage');

  await page.goto('/guidance');
  await checkScreen('Guidance');
  for (const name of ['Career', 'Paced breathing', 'Gratitude', 'Mantra']) {
    await page.getByRole('button', { name }).click();
    await checkScreen(name);
    await getButton(page, 'Back').click();
  }

  await openTab(page, 'Learn');
  await checkScreen('Learn');
  await getButton(page, /Western/).click();
  await checkScreen('Article with a figure');
  await getButton(page, 'Back').click();
  await getButton(page, 'Glossary').click();
  await page.getByRole('textbox', { name: 'Search the glossary' }).fill('mars');
  await checkScreen('Glossary');
  await getButton(page, /^Mars/).click();
  await checkScreen('Article with facts');
  await checkSheet(page, checkScreen, /^Moolatrikona/);

  await page.goto('/interpretation/sun-in-aries');
  await checkScreen('Interpretation');
}

export async function visitChat(page, checkScreen) {
  await openWithRecords(page, '/saved');
  await checkScreen('Saved');
  await openTab(page, 'Chat');
  await checkScreen('Chat');
  await checkSheet(page, checkScreen, 'Attach chart');

  await submitMessage(page, 'Tell me about the Moon');
  await getButton(page, 'Send').waitFor();
  await checkScreen('Review sheet');
  await getButton(page, 'Send').click();
  await checkSheet(page, checkScreen, 'Report');
  await submitMessage(page, '[stream-error] And the Sun?');
  await getButton(page, 'Retry').waitFor();
  await checkScreen('Conversation with a failed message');

  await getButton(page, 'Conversation history').click();
  await checkScreen('History sheet');
  await checkSheet(page, checkScreen, /^Rename/);
  await checkSheet(page, checkScreen, /^Delete/);
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await page.getByText('AI chat is unavailable').waitFor();
  await checkScreen('Chat offline');
}
