import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithLanguage } from '../../../test/support/launchServices';
import { getButton, openFeedback, pressButton, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

test('check 11: feedback opens a prefilled composer once it is long enough', async () => {
  const app = await renderApp(await launchWithLanguage());
  await openFeedback();

  fireEvent.changeText(screen.getByLabelText('Your message'), 'Great');
  expect(getButton('Send')).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Your message'), 'Great walk, thank you');
  await pressButton('Send');
  expect(app.adapters.mail.composedMails).toEqual([
    {
      recipient: 'feedback@sacbe.example',
      subject: 'Sacbé feedback: content',
      body: 'Great walk, thank you\n\nCategory: content\nLanguage: en\nApp version: 1.2.3',
    },
  ]);
});
