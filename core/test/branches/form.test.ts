import assert from 'node:assert/strict';
import { test } from 'node:test';
import { branchForm, readRadius } from '../../src/branches/form.ts';
import { splitPoint } from '../../src/branches/position.ts';

const typed = {
  name: 'Dockside',
  address: '',
  lat: '0',
  lng: '0',
  radiusM: '150',
  shiftStart: '',
  timeZone: null,
  managerIds: [],
};

test('a position is read however a map app copies it, from either field', () => {
  const spellings = [
    '51.5074, -0.1278',
    '51.5074,-0.1278',
    '51,5074, -0,1278',
    '51,5074; −0,1278',
    ' (51.5074 -0.1278) ',
    '51.5074° N, 0.1278° W',
    '51.5074, –0.1278',
    '51,5074 -0,1278',
    '51,5074,-0,1278',
    '0.1278° W, 51.5074° N',
    'N51.5074 W0.1278',
    'N 51.5074 W 0.1278',
    '51.5074N0.1278W',
    '51 30.444, -0 7.668',
    '51 30.444 -0 7.668',
    'N 51° 30.444 W 000° 07.668',
    '51°30′26.64″N 0°07′40.08″W',
    '51º30’26,64” N, 0º7’40,08” W',
    '٥١٫٥٠٧٤ -٠٫١٢٧٨',
    'https://www.google.com/maps/@51.5074,-0.1278,17z',
    'https://www.google.com/maps/place/Quay/@51.6,-0.2,12z/data=!3m1!4b1!8m2!3d51.5074!4d-0.1278!16s',
    'https://www.google.com/maps/search/?api=1&query=51.5074%2C-0.1278',
    'Dropped pin\nhttps://maps.google.com/?q=51.5074,-0.1278',
    'https://maps.apple.com/?ll=51.5074,-0.1278&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=51.5074&mlon=-0.1278#map=12/51.6/-0.2',
    'https://www.openstreetmap.org/#map=17/51.5074/-0.1278',
    'https://www.bing.com/maps?cp=51.5074~-0.1278&lvl=16',
    'geo:0,0?q=51.5074,-0.1278(Quay)',
  ];
  for (const spelling of spellings) {
    for (const field of ['lat', 'lng']) {
      const { lat, lng } = branchForm.parse({ ...typed, [field]: spelling });
      assert.deepEqual([lat, lng], [51.5074, -0.1278], spelling);
    }
  }
});

test('degrees, minutes and seconds are read as a pair, and each in its own field', () => {
  const read = (lat, lng) => {
    const { data, error } = branchForm.safeParse({ ...typed, lat, lng });
    return data ? [data.lat, data.lng] : error.issues.map(({ message }) => message);
  };
  assert.deepEqual(read(`51°30'26.6"N 0°07'40.1"W`, ''), [51.5073889, -0.1278056]);
  assert.deepEqual(read('51 30.444', '-0 7.668'), [51.5074, -0.1278]);
  assert.deepEqual(read('51.5074° N', '0.1278° W'), [51.5074, -0.1278]);
  assert.deepEqual(read('33 51 36 s', '–70.5'), [-33.86, -70.5]);
  assert.deepEqual(read('51.30, 0.07', ''), [51.3, 0.07]);
  assert.deepEqual(read('51.5 0.12', ''), [51.5, 0.12]);
  assert.deepEqual(read('51, 30', ''), [51, 30]);

  assert.deepEqual(read('0.1278° W', '0'), ['This is a longitude. Latitude is N or S.']);
  assert.match(read('https://maps.app.goo.gl/abc123', '0')[0], /holds no position/);
  for (const unclear of [`51°75'N`, '-51.5 N', '51.5 N, 0.12 S', '51,5,0', '51 30 26 7', `51.5°30'N 0°7'W`])
    assert.deepEqual(read(unclear, '0'), ['Enter a number.'], unclear);
});

test('a decimal comma makes one number and not a pair, and zero is a coordinate', () => {
  assert.equal(splitPoint('51,5'), null);
  const { lat, lng, shiftStart } = branchForm.parse({ ...typed, lat: ' 51,4779 ' });
  assert.deepEqual([lat, lng, shiftStart], [51.4779, 0, null]);
});

test('an empty or impossible value is refused at its own field', () => {
  const { issues } = branchForm.safeParse({ ...typed, name: ' ', lat: '', lng: '181', radiusM: '49' }).error;
  assert.deepEqual(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])), {
    name: 'Enter the branch’s name.',
    lat: 'Enter a number.',
    lng: 'Longitude runs from -180 to 180.',
    radiusM: 'Use a radius of 50 to 1000 m.',
  });
});

test('a radius may have its unit or a thousands mark', () => {
  assert.deepEqual(['150 m', '1,000', '1 000', '50', '1001', '75.5'].map(readRadius), [
    150,
    1000,
    1000,
    50,
    null,
    null,
  ]);
});
