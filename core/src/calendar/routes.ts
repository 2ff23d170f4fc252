import { itemsOf } from '../fields.ts';
import { route } from '../route.ts';
import { holidayCountry, publicHoliday, publicHolidayQuery } from './publicHolidays.ts';
import {
  firstDay,
  holiday,
  holidayChanges,
  markedDays,
  newHoliday,
  workingDaysQuery,
  workSchedule,
  workWeekChange,
} from './workSchedule.ts';

// These have no switch, as attendance and leave both need them.
const ownersSetting = { role: 'owner', events: ['org.changed'] } as const;

export const workCalendarRoutes = {
  read: route({
    id: 'readWorkCalendar',
    method: 'GET',
    path: '/orgs/:org/work-calendar',
    summary: 'Read the work week, the holidays, and the own weeks of people whom the caller may see',
    response: workSchedule,
  }),
  workingDays: route({
    id: 'listWorkingDays',
    method: 'GET',
    path: '/orgs/:org/working-days',
    summary:
      'Mark the dates that leave would cost people: their shifts, or else their work week less holidays',
    events: ['schedule.changed'],
    query: workingDaysQuery,
    response: itemsOf(markedDays),
  }),
  setWeek: route({
    ...ownersSetting,
    id: 'setWorkWeek',
    method: 'PUT',
    path: '/orgs/:org/work-weeks',
    summary: 'Set the work week from a date, for everybody or one person. Leave is recounted',
    body: workWeekChange,
  }),
  clearWeek: route({
    ...ownersSetting,
    id: 'clearWorkWeek',
    method: 'DELETE',
    path: '/orgs/:org/work-weeks/:memberId',
    summary: 'Put a person back on the organisation’s work week',
    query: firstDay,
  }),
  countries: route({
    id: 'listHolidayCountries',
    method: 'GET',
    path: '/orgs/:org/holiday-countries',
    summary: 'List the countries and regions whose public holidays are known',
    role: 'owner',
    response: itemsOf(holidayCountry),
  }),
  publicHolidays: route({
    id: 'listPublicHolidays',
    method: 'GET',
    path: '/orgs/:org/public-holidays',
    summary:
      'List a year’s public holidays in a country or region. The data is date-holidays’, under CC BY-SA 4.0',
    role: 'owner',
    query: publicHolidayQuery,
    response: itemsOf(publicHoliday),
  }),
  addHoliday: route({
    ...ownersSetting,
    id: 'addHoliday',
    method: 'POST',
    path: '/orgs/:org/holidays',
    summary: 'Add a holiday. Leave is recounted',
    body: newHoliday,
    response: holiday,
    status: 201,
  }),
  changeHoliday: route({
    ...ownersSetting,
    id: 'changeHoliday',
    method: 'PUT',
    path: '/orgs/:org/holidays/:id',
    summary: 'Move or rename a holiday, or change its branches',
    body: holidayChanges,
    response: holiday,
  }),
  removeHoliday: route({
    ...ownersSetting,
    id: 'removeHoliday',
    method: 'DELETE',
    path: '/orgs/:org/holidays/:id',
    summary: 'Remove a holiday',
  }),
};
