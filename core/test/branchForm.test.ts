import assert from 'node:assert/strict';
import { test } from 'node:test';
import { branchForm, readRadius, splitPoint } from '../src/branches/form.ts';

const typed = {
  name: 'Dockside',
  address: '',
  lat: '0',
  lng: '0',
  radiusM: '150',
  shiftStart: '',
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
  ];
  for (const spelling of spellings) {
    for (const field of ['lat', 'lng']) {
      const { lat, lng } = branchForm.parse({ ...typed, [field]: spelling });
      assert.deepEqual([lat, lng], [51.5074, -0.1278], spelling);
    }
  }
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
