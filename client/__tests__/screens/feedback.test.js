import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithPack } from '../../../test/support/launchServices';
import {
  getButton,
  openFeedback,
  pressButton,
  pressRadio,
  renderApp,
} from '../../../test/support/renderApp';

jest.useFakeTimers();

const SPECIAL_TEXT = 'Gate & wall: 100% <b>great</b> %{count} $&\n\nSecond line 🦎';

async function renderFeedback(text) {
  const app = await renderApp(await launchWithPack());
  await openFeedback();
  fireEvent.changeText(screen.getByLabelText('Your message'), text);
  return app;
}

it.each([
  ['9 characters', 'a'.repeat(9), true],
  ['10 characters', 'a'.repeat(10), false],
  ['9 characters inside spaces', `  ${'a'.repeat(9)}  `, true],
  ['5 emoji', '🦎'.repeat(5), true],
  ['1,000 emoji', '🦎'.repeat(1000), false],
  ['1,001 characters', 'a'.repeat(1001), true],
])('applies the length limits to %s', async (_description, text, expectedDisabled) => {
  await renderFeedback(text);

  expect(screen.getByRole('button', { name: 'Send', disabled: expectedDisabled })).toBeVisible();
});

it('says why a long text cannot be sent', async () => {
  await renderFeedback('a'.repeat(1001));

  expect(screen.getByText('Shorten it to 1,000 characters.')).toBeVisible();
});

it('passes the text to the composer unchanged', async () => {
  const app = await renderFeedback(SPECIAL_TEXT);

  await pressButton('Send');

  expect(app.adapters.mail.composedMails[0].body).toContain(SPECIAL_TEXT);
});

it('puts the chosen fields in the mail', async () => {
  const app = await renderFeedback(SPECIAL_TEXT);
  await pressRadio('4 stars');
  await pressRadio('Map');
  await pressButton('Site (optional)');
  await pressRadio('Tulum');
  await pressButton('Station (optional)');
  await pressRadio('10 · El Castillo');

  await pressButton('Send');

  expect(app.adapters.mail.composedMails[0].body).toContain(
    'Rating: 4/5\nCategory: map\nSite: tulum\nStation: castillo',
  );
});

it('copies the text unchanged when there is no mail account', async () => {
  const app = await renderFeedback(SPECIAL_TEXT);
  app.adapters.mail.removeAccount();
  await pressButton('Send');

  await pressButton('Copy');

  expect(app.adapters.clipboard.copiedTexts).toEqual([expect.stringContaining(SPECIAL_TEXT)]);
});

it('offers Copy when the outcome is unknown', async () => {
  await renderFeedback(SPECIAL_TEXT);

  await pressButton('Send');

  expect(getButton('Copy')).toBeVisible();
});

it.each([
  ['cancelled', SPECIAL_TEXT],
  ['unknown', SPECIAL_TEXT],
  ['sent', ''],
])('clears the draft only when sent: outcome=%s', async (outcome, expectedText) => {
  const app = await renderFeedback(SPECIAL_TEXT);
  app.adapters.mail.setOutcome(outcome);

  await pressButton('Send');

  expect(screen.getByLabelText('Your message')).toHaveProp('value', expectedText);
});

it('keeps the draft when the visitor leaves the screen', async () => {
  await renderFeedback(SPECIAL_TEXT);
  await pressButton('Back');

  await pressButton('Feedback');

  expect(screen.getByLabelText('Your message')).toHaveProp('value', SPECIAL_TEXT);
});

it('never stores the text', async () => {
  const app = await renderFeedback(SPECIAL_TEXT);

  await pressButton('Send');

  expect([...app.adapters.storage.values.values()].join()).not.toContain('Second line');
});
