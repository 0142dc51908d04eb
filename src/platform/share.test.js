import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('files are shared as named data URLs of their UTF-8 bytes', async () => {
  await share.shareFiles([
    {name: 'a.csv', mimeType: 'text/csv', text: 'é🏁'},
    {name: 'b.json', mimeType: 'application/json', text: '{}'},
  ]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['data:text/csv;base64,w6nwn4+B', 'data:application/json;base64,e30='],
    filenames: ['a.csv', 'b.json'],
    useInternalStorage: true,
    failOnCancel: false,
  });
});
