import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewPunches } from '../../src/attendance/preview.ts';
import { homeRoutes } from '../../src/home/routes.ts';
// A manager's Home and membership, as the release before schedules and breaks stored them on a phone.
import stored from './storedHome.json' with { type: 'json' };

test('a phone that is updated with no signal still reads its Home, and checks out of the record that it shows', () => {
  const { home, membership } = stored;
  assert.equal(homeRoutes.read.response.safeParse(home).error, undefined);

  // The app uses the stored answer as it is, without the schema's defaults.
  const { recent, sites: branches } = home.attendance;
  const [{ id: recordId, inLat: lat, inLng: lng }] = recent;
  const at = (time) => `2026-06-09T${time}:00.000Z`;
  const now = at('17:00');
  const shown = (punches) => previewPunches(recent, punches, { membership, branches, now });
  assert.partialDeepStrictEqual(shown([]), [{ status: 'open' }]);
  assert.partialDeepStrictEqual(
    shown([
      { recordId, press: { action: 'start', at: at('12:00') } },
      { recordId, press: { action: 'end', at: at('12:30') } },
      { recordId, direction: 'out', punch: { at: now, sentAt: now, lat, lng, accuracyM: 10 } },
    ]),
    [
      {
        status: 'closed',
        outAt: now,
        breaks: [{ start: at('12:00'), end: at('12:30') }],
        needsReview: false,
      },
    ],
  );
});
