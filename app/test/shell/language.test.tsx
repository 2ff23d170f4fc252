import { Refusal } from '@gig/core/errors';
import { leaveMessages } from '@gig/core/leave/messages';
import { timeRoutes } from '@gig/core/time/routes';
import { screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { explain } from '../../src/services/api/http';
import { queueWrite } from '../../src/services/queue/writes';
import { foundCompany, openApp, press, server, type } from '../support/app';

const messages = {
  common: {
    tooShort_one: 'Usa al menos un carácter.',
    tooShort_other: 'Usa al menos {{count}} caracteres.',
  },
  accounts: { emailTaken: 'Esta dirección ya tiene una cuenta.' },
  leave: { alreadyApproved: '{{reviewer}} ya aprobó la solicitud de {{name}}.' },
  time: { overlap: 'Se solapa con el registro de {{from}} a {{to}}.' },
};

beforeAll(() => {
  i18next.addResourceBundle('es', 'messages', messages);
  // The screens' own texts stay in English.
  i18next.addResourceBundle('es', 'translation', i18next.getResourceBundle('en', 'translation'));
  return i18next.changeLanguage('es');
});

test('a form words its own checks and the server’s in a second language', async () => {
  const { owner } = await foundCompany(server);
  await openApp();
  await press('Create an account');
  await type('Password', 'short');
  await press('Create account');
  expect(await screen.findByText('Usa al menos 8 caracteres.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();

  await type('Your name', 'Sam');
  await type('E-mail', owner.email);
  await type('Password', 'long enough now');
  await press('Create account');
  expect(await screen.findByText('Esta dirección ya tiene una cuenta.')).toBeOnTheScreen();
});

test('a refused write gives its reason in a second language', async () => {
  const worker = await (await foundCompany(server)).hire('worker');
  const hours = { start: '2026-06-08T09:00:00.000Z', end: '2026-06-08T12:00:00.000Z' };
  await worker.post('time-entries', hours);
  await openApp(worker);
  await screen.findByText('Hours this week');
  await queueWrite(timeRoutes.add, { body: hours }, { label: 'Morning hours' });
  await press('1 item was not accepted');
  expect(await screen.findByText('Se solapa con el registro de 09:00 a 12:00.')).toBeOnTheScreen();
});

test('a count picks its plural, a name stays text, and an unknown or missing code shows the English', () => {
  const shown = (said) => explain(Refusal.from({ code: 'locked', message: 'In English.', ...said }));
  expect(shown({ reason: { code: 'common.tooShort', params: { count: 1 } } })).toBe(
    'Usa al menos un carácter.',
  );
  expect(
    shown(leaveMessages.alreadyApproved({ reviewer: '<b>$&', name: '{{count}} $t(time.overlap)' })),
  ).toBe('<b>$& ya aprobó la solicitud de {{count}} $t(time.overlap).');
  expect(shown({ reason: { code: 'pay.fromANewerServer', params: { count: 2 } } })).toBe('In English.');
  expect(shown({})).toBe('In English.');
  expect(shown({ code: 'invalid', fields: { end: 'At the field.' } })).toBe('At the field.');
});
