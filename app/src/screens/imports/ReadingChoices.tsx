import { importFields, type ImportKind } from '@gig/core/imports/kinds';
import type { ImportChoices, ImportColumn, ImportPreview } from '@gig/core/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatusTabs } from '../../components/Capsules';
import { Field } from '../../components/form/Field';
import { Picker } from '../../components/form/Picker';
import { Toggle } from '../../components/form/Toggle';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Sheet } from '../../components/Sheet';
import { joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useManagedBranches } from '../../services/branches/branches';
import { nameOfField } from './describe';

const HEADER_ROWS_OFFERED = 20;
const LEFT_OUT_NAMED = 6;

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

function nameOfColumn({ letter, heading }: ImportColumn): string {
  return heading || t('imports.columns.letter', { letter });
}

function ColumnsSheet({
  kind,
  preview,
  choices,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sheet, branchIds, asDrafts } = choices;
  const fields = importFields[kind].map((field) => ({ value: field, label: nameOfField(field) }));
  const headerRows = Array.from(
    { length: Math.max(HEADER_ROWS_OFFERED, preview.headerRow) + 1 },
    (_, row) => ({
      value: String(row),
      label: row ? t('imports.columns.inRow', { row }) : t('imports.columns.noHeader'),
    }),
  );
  const chosen = {
    ...Object.fromEntries(preview.columns.map(({ letter, field }) => [letter, field])),
    ...choices.columns,
  };
  return (
    <Sheet
      title={t('imports.columns.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Field label={t('imports.columns.headerRow')}>
        <Picker
          label={t('imports.columns.headerRow')}
          options={headerRows}
          selected={[String(choices.headerRow ?? preview.headerRow)]}
          onChange={([row]) => onChange({ sheet, branchIds, asDrafts, headerRow: Number(row) })}
        />
      </Field>
      {preview.columns.map((column) => (
        <Field
          key={column.letter}
          label={joinFacts(column.letter, column.heading)}
          help={joinFacts(...column.samples)}
        >
          <Picker
            label={nameOfColumn(column)}
            options={fields}
            noneLabel={t('imports.columns.leftOut')}
            selected={[chosen[column.letter] ?? '']}
            onChange={([field]) =>
              onChange({ ...choices, columns: { ...choices.columns, [column.letter]: field || null } })
            }
          />
        </Field>
      ))}
    </Sheet>
  );
}

/** How the file is read: its sheet, its columns, and where its holidays or shifts are. */
export function ReadingChoices(props: Props): ReactElement {
  const { kind, preview, choices, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const branches = useManagedBranches().filter(({ archived }) => !archived);
  const read = preview.columns.filter(({ field }) => field);
  const namesBranches = read.some(({ field }) => field === 'branch');
  const leftOut = preview.columns
    .filter(({ field, samples }) => !field && samples.length > 0)
    .map(nameOfColumn);
  const names = leftOut.slice(0, LEFT_OUT_NAMED).join(', ') + (leftOut.length > LEFT_OUT_NAMED ? '…' : '');
  return (
    <>
      {preview.sheets.length > 1 && (
        <StatusTabs
          label={t('imports.sheet')}
          choices={preview.sheets.map((label, value) => ({ value, label }))}
          value={choices.sheet ?? preview.sheet}
          onChange={(sheet) => onChange({ sheet, branchIds: choices.branchIds, asDrafts: choices.asDrafts })}
        />
      )}
      {preview.columns.length > 0 && (
        <GroupedList>
          <ListRow
            icon="options-outline"
            title={t('imports.columns.change')}
            subtitle={joinFacts(
              t('imports.columns.read', { count: read.length }),
              leftOut.length > 0 && t('imports.columns.leftOutList', { names }),
            )}
            onPress={() => setOpen(true)}
          />
        </GroupedList>
      )}
      {kind === 'holidays' && branches.length > 1 && (
        <Field label={t('imports.holidayBranches')}>
          <Picker
            multiple
            label={t('imports.holidayBranches')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            noneLabel={t('imports.allBranches')}
            selected={choices.branchIds ?? []}
            onChange={(branchIds) => onChange({ ...choices, branchIds })}
          />
        </Field>
      )}
      {kind === 'shifts' && branches.length > 1 && (!namesBranches || !!choices.branchIds?.length) && (
        <Field label={t('imports.shiftBranch')}>
          <Picker
            label={t('imports.shiftBranch')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            noneLabel={t('imports.homeBranches')}
            selected={[choices.branchIds?.[0] ?? '']}
            onChange={(branchIds) => onChange({ ...choices, branchIds: branchIds.filter(Boolean) })}
          />
        </Field>
      )}
      {kind === 'shifts' && (
        <Toggle
          label={t('imports.asDrafts')}
          help={t('imports.asDraftsHelp')}
          value={!!choices.asDrafts}
          onChange={(asDrafts) => onChange({ ...choices, asDrafts })}
        />
      )}
      {isOpen && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
