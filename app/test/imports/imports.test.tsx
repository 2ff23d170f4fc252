import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { foundCompany, openApp, press, server, type } from '../support/app';

test('an Owner imports branches from a file on the phone, and then people from pasted cells', async () => {
  const file = new File(Paths.cache, 'sites.csv');
  file.create({ overwrite: true });
  await file.write('Site;Address;Latitude;Longitude\nZürich Nord;Beispielweg 1;47,3891;8,5212');
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ canceled: true, result: null })
    .mockResolvedValue({ canceled: false, result: file });
  const { owner } = await foundCompany(server);
  await openApp(owner);

  await press('Import branches');
  await press('Choose a file');
  await press('Choose a file');
  expect(await screen.findByText('47.3891')).toBeOnTheScreen();
  expect((await owner.get('branches')).items).toEqual([]);
  await press('Import 1 branch');

  await press('Import people');
  await type('Or paste cells', 'Name\tSite\nZoë Brandt\tZürich Nord\nKofi Mensah\tzürich nord\n');
  await press('Import 2 people');
  await press('See the people');
  expect(await screen.findByRole('button', { name: /^Zoë Brandt.*Zürich Nord/ })).toBeOnTheScreen();
});
