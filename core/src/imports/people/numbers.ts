import { personalDetails } from '../../people/schemas.ts';
import { inPlainDigits } from '../../typedText.ts';
import { option, type Findings } from '../findings.ts';
import type { ImportField } from '../kinds.ts';
import { importsMessages as say } from '../messages.ts';
import { shortened } from '../table.ts';
import type { TableRow } from '../tableRow.ts';

// Payroll and phone numbers are text, which a spreadsheet may have taken for a number.

type Row = TableRow<ImportField<'people'>>;

const WITH_EXPONENT = /^(\d)[.,](\d+)E\+?(\d{1,2})$|^\dE\+\d+$/i;
const IN_THOUSANDS = /^[1-9]\d{0,2}([ ,.'’]\d{3})+$/;

/** 1001.0 and 1.001E+03 are 1001, but 4.47701E+11 has lost its last digits. */
function readDigits(row: Row, field: 'payrollNumber' | 'phone'): string {
  const text = inPlainDigits(row.text(field));
  const [found, first = '', rest = '', exponent] = WITH_EXPONENT.exec(text) ?? [];
  if (!found) return text.replace(/^(\d+)[.,]00?$/, '$1');
  const places = Number(exponent);
  if (rest.length >= places && !/[1-9]/.test(rest.slice(places))) return first + rest.slice(0, places);
  return row.problem(field, say.digitsLost({ text })) ?? '';
}

export function readPhone(row: Row): string | undefined {
  return row.check('phone', personalDetails.shape.phone, readDigits(row, 'phone')) ?? undefined;
}

export function payrollNumberReader(
  rows: readonly Row[],
  findings: Findings,
): (row: Row) => string | undefined {
  const haveDigits = rows.some((row) => /\d/.test(row.text('payrollNumber')));
  return (row) => {
    const text = readDigits(row, 'payrollNumber');
    // Such as "TBC", or half of a name whose comma has shifted the row.
    if (text && haveDigits && !/\d/.test(text))
      return row.problem('payrollNumber', say.notAPayrollNumber({ text: shortened(text) }));
    const plain = text.replace(/\D/g, '');
    const answer =
      IN_THOUSANDS.test(text) &&
      findings.ask({
        id: 'thousands',
        said: say.askThousands({ text: shortened(text) }),
        options: [
          option('plain', say.named({ name: shortened(plain), facts: [] })),
          option('written', say.named({ name: shortened(text), facts: [] })),
        ],
        place: row.place('payrollNumber'),
      });
    const number = answer === 'plain' ? plain : text;
    return row.check('payrollNumber', personalDetails.shape.payrollNumber, number) ?? undefined;
  };
}
