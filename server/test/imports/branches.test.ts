import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '../support/company.ts';
import { counts, previewOf, problemsIn, SITES, upload } from '../support/imports.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

const listed = async (person) =>
  (await person.get('branches')).items.map(({ name, address, lat, lng, radiusM }) => [
    name,
    address,
    lat,
    lng,
    radiusM,
  ]);

test('a list of sites is imported once, with the usual radius where none is given, and a changed one updates', async () => {
  const { owner } = await foundCompany(server);
  assert.deepEqual(await upload(owner, 'branches', SITES), counts(2));
  assert.deepEqual(await listed(owner), [
    ['Flusslager', 'Aarequai 9, 3013 Bern', 46.9533, 7.4601, 150],
    ['Osthalle', 'Feldweg 2, 3011 Bern', 46.948, 7.4474, 250],
  ]);
  assert.deepEqual(await upload(owner, 'branches', SITES), counts(0, 0, 2));
  const changes = 'Name,Radius,Start time,Time zone\nOsthalle,0.3 km,7am,Europe/Zurich\nFlusslager,,,';
  assert.deepEqual(await upload(owner, 'branches', changes), counts(0, 1, 1));
  const [, changed] = (await owner.get('branches')).items;
  assert.partialDeepStrictEqual(changed, {
    lat: 46.948,
    radiusM: 300,
    shiftStart: '07:00',
    timeZone: 'Europe/Zurich',
  });
});

test('with no header, one question shows the first rows and asks which number is the latitude', async () => {
  const { owner } = await foundCompany(server);
  const file = 'Osthalle;Feldweg 2;7.4474;46.9480\nFlusslager;Aarequai 9;7.4601;46.9533\n';
  await assert.rejects(upload(owner, 'branches', file), {
    status: 400,
    message: /Which column is which.*Osthalle/,
  });
  const { questions } = await previewOf(owner, 'branches', file);
  assert.deepEqual(
    [questions.length, questions[0].examples[1]],
    [1, ['Flusslager', 'Aarequai 9', '7.4601', '46.9533']],
  );
  await upload(owner, 'branches', file, { answers: { latitude: 'second' } });
  assert.deepEqual((await listed(owner))[1], ['Osthalle', 'Feldweg 2', 46.948, 7.4474, 150]);
});

test('the order is not asked where only one is a real place, or where a heading, a letter or a link gives it', async () => {
  const { owner } = await foundCompany(server);
  const positionIn = async (file) => {
    const { rows, isReady } = await previewOf(owner, 'branches', file);
    return isReady && [rows[0].values.lat, rows[0].values.lng].join();
  };
  assert.equal(await positionIn('Pier,-122.41,37.77'), '37.77,-122.41');
  assert.equal(await positionIn('Depot,-122.4194,37.7749\nPier,-122.5,37.8'), '37.7749,-122.4194');
  assert.equal(await positionIn('Site,Lng/Lat\nPier,"7.4, 46.9"'), '46.9,7.4');
  assert.equal(await positionIn('Site,GPS\nPier,7.4 E 46.9 N'), '46.9,7.4');
  assert.equal(await positionIn('Site;Map link\nPier;https://maps.example/?q=46.9,7.4'), '46.9,7.4');
  assert.equal(await positionIn('Site,GPS\nPier,"7.4, 46.9"'), false);
  assert.equal(await positionIn('Site,X,Y\nPier,7.4,46.9'), false);
});

test('each cell that is no position or radius is named', async () => {
  const { owner } = await foundCompany(server);
  const file = 'Name,Lat,Lng,Radius (ft)\nA,95,7,\nB,about 46,7,wide\nC,46,,\nD,46,7,100\nd,46,7,500';
  assert.deepEqual(problemsIn(await previewOf(owner, 'branches', file)), [
    [2, 'B', 'branches.latitudeRange'],
    [3, 'B', 'imports.notDegrees'],
    [3, 'D', 'imports.notARadius'],
    [4, 'C', 'imports.noPosition'],
    [5, 'D', 'branches.radiusRange'],
    [6, 'A', 'imports.repeats'],
  ]);
});

test('a new name at a known place asks whether the branch was renamed', async () => {
  const { owner } = await foundCompany(server);
  await upload(owner, 'branches', SITES);
  const file = SITES.replace('Osthalle', 'East hall');
  await assert.rejects(upload(owner, 'branches', file), { message: /new name/ });
  assert.deepEqual(
    await upload(owner, 'branches', file, { answers: { 'branch:2': 'renamed' } }),
    counts(0, 1, 1),
  );
});

test('a manager manages the branches that they import, and changes nobody else’s', async () => {
  const { addBranch, hire } = await foundCompany(server);
  const manager = await hire('manager', { branch: await addBranch() });
  await addBranch({ name: 'Old Mill' });
  await assert.rejects(upload(manager, 'branches', 'Name,Radius\nOld Mill,900'), {
    message: /do not manage/,
  });
  await upload(manager, 'branches', SITES);
  const { items } = await manager.get('branches');
  assert.deepEqual(
    items.filter(({ managerIds }) => managerIds.includes(manager.id)).map(({ name }) => name),
    ['Dockside', 'Flusslager', 'Osthalle'],
  );
});

test('a heading may say that longitudes are west, and 0, 0 is no position', async () => {
  const { owner } = await foundCompany(server);
  await upload(owner, 'branches', 'Store,Latitude (N),Longitude (°W)\nPier 9,40.71,74.01');
  assert.deepEqual(await listed(owner), [['Pier 9', '', 40.71, -74.01, 150]]);
  const preview = await previewOf(owner, 'branches', 'Store,Latitude,Longitude\nPier 9,0,0');
  assert.deepEqual(problemsIn(preview), [[2, 'C', 'imports.noPosition']]);
});
