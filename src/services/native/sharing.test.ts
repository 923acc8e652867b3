import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('does not treat cancelling the share sheet as a failure', async () => {
  await sharing.shareText('Alex 3–1 Jo');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Alex 3–1 Jo',
    failOnCancel: false,
  });
});

test('shares a named file as a UTF-8 data URL', async () => {
  await sharing.shareFiles([
    {name: 'breaks.csv', mimeType: 'text/csv', content: 'Jürgen'},
  ]);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,SsO8cmdlbg=='],
      filenames: ['breaks.csv'],
    }),
  );
});
