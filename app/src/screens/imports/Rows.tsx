import type { ImportPreview, ImportProblem, ImportRow } from '@gig/core/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/GroupedList';
import { Row, Section } from '../../components/layout';
import type { TableColumn, TableColumns } from '../../components/table/columns';
import { DataTable } from '../../components/table/DataTable';
import { Text } from '../../components/Text';
import { t } from '../../locales/i18n';
import { wordMessage } from '../../locales/messages';
import type { Tone } from '../../theme/palette';
import { useLayout } from '../../theme/useLayout';
import { describeProblem, formatValue, nameOfField } from './describe';

interface Line extends Omit<ImportRow, 'outcome'> {
  outcome: ImportRow['outcome'] | 'question';
  id: string;
  problems: ImportProblem[];
}

const toneOfOutcome: Record<Line['outcome'], Tone> = {
  created: 'success',
  updated: 'info',
  removed: 'warning',
  unchanged: 'neutral',
  problem: 'danger',
  question: 'warning',
};

/** A column's part of the width follows its longest value, within these numbers of letters. */
const [FEWEST_LETTERS, MOST_LETTERS] = [9, 28];

function toLine(row: ImportRow, place: number, preview: ImportPreview): Line {
  const id = `${place}:${row.row}`;
  // A row of a rota gives many lines, and its problems are not those of its good shifts.
  if (row.outcome !== 'problem') return { ...row, id, problems: [] };
  const problems = preview.problems.filter((problem) => problem.row === row.row);
  const awaitsAnswer = problems.length === 0 && preview.questions.some(({ answer }) => answer === null);
  return { ...row, id, problems, outcome: awaitsAnswer ? 'question' : 'problem' };
}

const problemIn = (line: Line, field: string): ImportProblem | undefined =>
  line.problems.find((problem) => problem.field === field);

function textOf(line: Line, field: string): string {
  const value = line.values[field] ?? '';
  return problemIn(line, field) ? value || t('imports.problems.empty') : formatValue(field, value);
}

/** With the room around it, of which a chip needs more. */
function lettersIn(line: Line, field: string): number {
  const isChip = !!problemIn(line, field) || line.changed.includes(field);
  return textOf(line, field).length + (isChip ? 10 : 4);
}

function Cell({ line, field }: { line: Line; field: string }): ReactElement {
  const { isPhone } = useLayout();
  const problem = problemIn(line, field);
  const text = textOf(line, field);
  const value = problem ? (
    <Chip tone="danger" icon="alert-circle-outline" label={text} />
  ) : line.changed.includes(field) ? (
    <Chip tone="info" icon="pencil-outline" label={text} />
  ) : (
    <Text numberOfLines={isPhone ? undefined : 1}>{text}</Text>
  );
  if (!isPhone) return value;
  // A card has no headings, and room for the cause.
  return (
    <Row wrap gap="xs">
      <Text variant="secondary">{nameOfField(field)}</Text>
      {value}
      {problem && (
        <Text variant="secondary" ink="danger">
          {wordMessage(problem)}
        </Text>
      )}
    </Row>
  );
}

function columnsOf(fields: readonly string[], lines: readonly Line[], isPhone: boolean): TableColumns<Line> {
  const ofField = (field: string): TableColumn<Line> => ({
    key: field,
    title: nameOfField(field),
    text: (line) => textOf(line, field),
    sortText: (line) => line.values[field] ?? '',
    draw: (line) => <Cell line={line} field={field} />,
    share: Math.min(MOST_LETTERS, Math.max(FEWEST_LETTERS, ...lines.map((line) => lettersIn(line, field)))),
  });
  return [
    {
      key: 'row',
      title: t('imports.rows.row'),
      text: ({ row }) => (isPhone ? t('imports.rows.number', { row }) : String(row)),
      sortText: ({ row }) => String(row).padStart(6, '0'),
      share: 8,
    },
    {
      key: 'outcome',
      title: t('imports.rows.outcome'),
      text: ({ outcome }) => t(`imports.outcomes.${outcome}`),
      draw: ({ outcome }) => <Chip tone={toneOfOutcome[outcome]} label={t(`imports.outcomes.${outcome}`)} />,
      share: 14,
    },
    ...fields.map(ofField),
  ];
}

function LineDetail({ line, fields }: { line: Line; fields: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {line.problems.length > 0 && (
        <Callout tone="danger" message={line.problems.map(describeProblem).join('\n')} />
      )}
      {fields.map((field) => {
        const value = textOf(line, field);
        const shown = line.changed.includes(field) ? t('imports.rows.changed', { value }) : value;
        return !!shown && <Fact key={field} label={nameOfField(field)} value={shown} />;
      })}
    </>
  );
}

/** The server sends a few hundred rows at most, however long the file. */
export function Rows({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [openId, setOpenId] = useState<string>();
  const { fields, rowCount } = preview;
  const lines = preview.rows.map((row, place) => toLine(row, place, preview));
  const open = lines.find(({ id }) => id === openId);
  if (lines.length === 0) return null;
  return (
    <Section title={t('imports.rows.title')}>
      <DataTable
        label={t('imports.rows.title')}
        columns={columnsOf(fields, lines, isPhone)}
        items={lines}
        nameOf={({ row }) => t('imports.rows.number', { row })}
        onOpen={({ id }) => setOpenId(id)}
        openId={openId}
        detail={
          open && {
            title: t('imports.rows.number', { row: open.row }),
            onClose: () => setOpenId(undefined),
            children: <LineDetail line={open} fields={fields} />,
          }
        }
      />
      {rowCount > lines.length && (
        <Text variant="secondary">{t('imports.rows.some', { shown: lines.length, count: rowCount })}</Text>
      )}
    </Section>
  );
}
