import type { Weekday } from '../days.ts';

// English, Spanish, German and French, as `foldText` gives them.

const MONTHS = [
  'JANUARY ENERO JANUAR JANNER JANVIER',
  'FEBRUARY FEBRERO FEBRUAR FEVRIER',
  'MARCH MARZO MARZ MAERZ MRZ MARS',
  'APRIL ABRIL AVRIL',
  'MAY MAYO MAI',
  'JUNE JUNIO JUNI JUIN',
  'JULY JULIO JULI JUILLET',
  'AUGUST AGOSTO AOUT',
  'SEPTEMBER SEPTIEMBRE SEPTEMBRE',
  'OCTOBER OCTUBRE OKTOBER OCTOBRE',
  'NOVEMBER NOVIEMBRE NOVEMBRE',
  'DECEMBER DICIEMBRE DEZEMBER DECEMBRE',
];

const WEEKDAYS = [
  'MONDAY LUNES MONTAG LUNDI',
  'TUESDAY MARTES DIENSTAG MARDI',
  'WEDNESDAY WEDS MIERCOLES MITTWOCH MERCREDI',
  'THURSDAY JUEVES DONNERSTAG JEUDI',
  'FRIDAY VIERNES FREITAG VENDREDI',
  'SATURDAY SABADO SAMSTAG SAMEDI',
  'SUNDAY DOMINGO SONNTAG DIMANCHE',
];

/** Every name and its beginnings, counted from 1. A beginning that two of them share, such as "JUI", is left out. */
function byBeginning(names: readonly string[], fewestLetters: number): Map<string, number | undefined> {
  const numbers = new Map<string, number | undefined>();
  names.forEach((spellings, index) => {
    for (const name of spellings.split(' '))
      for (let length = fewestLetters; length <= name.length; length += 1) {
        const word = name.slice(0, length);
        numbers.set(word, numbers.has(word) && numbers.get(word) !== index + 1 ? undefined : index + 1);
      }
  });
  return numbers;
}

const monthNumbers = byBeginning(MONTHS, 3);
// Two letters are German's usual form, and there "DO" and "DI" are no Sundays.
const weekdayNumbers = byBeginning(WEEKDAYS, 2).set('DI', 2).set('DO', 4);

export function monthNamed(word: string): number | undefined {
  return monthNumbers.get(word);
}

export function weekdayNamed(word: string): Weekday | undefined {
  return weekdayNumbers.get(word);
}
