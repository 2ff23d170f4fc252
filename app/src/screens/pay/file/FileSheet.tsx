import {
  decimalMarks,
  fileFormats,
  payFileForm,
  separators,
  type PayFileQuery,
  type PayFileSettings,
} from '@gig/core/pay/fileSchemas';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipsField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { showFailure } from '../../../components/Toast';
import { explain } from '../../../services/api/http';
import { changeFileSettings, useDownload } from '../../../services/pay/files';
import { ColumnsField } from './ColumnsField';

interface Props {
  settings: PayFileSettings;
  query: PayFileQuery;
  onClose: () => void;
}

export function FileSheet({ settings, query, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const download = useDownload(query);
  const wantsFile = useRef(false);
  const [showsColumns, setShowsColumns] = useState(false);
  const titlesOf = (columns: PayFileSettings['columns']): string =>
    columns.map(({ title }) => title).join(', ');
  const edit = useEdit(settings, {
    format: { label: t('pay.file.format'), show: (value) => t(`pay.file.formats.${value}`) },
    separator: { label: t('pay.file.separator'), show: (value) => t(`pay.file.marks.${value}`) },
    decimalMark: { label: t('pay.file.decimalMark'), show: (value) => t(`pay.file.marks.${value}`) },
    columns: { label: t('pay.file.columns'), show: titlesOf },
    adpCompanyCode: { label: t('pay.file.adpCompanyCode') },
    adpDoubleCode: { label: t('pay.file.adpDoubleCode') },
  });
  const form = useForm(payFileForm, settings, async (values) => {
    await edit.save(values, changeFileSettings);
    if (wantsFile.current)
      await download(values.format).catch((error: unknown) => showFailure(explain(error)));
    onClose();
  });
  const [format, columns] = useWatch({ control: form.control, name: ['format', 'columns'] });
  // A field with an error shows whatever the format, or Save would seem to do nothing.
  const { errors } = useFormState({ control: form.control });
  function save(withFile: boolean): void {
    wantsFile.current = withFile;
    form.submit();
  }
  const marks = (
    values: readonly ('comma' | 'semicolon' | 'tab' | 'point')[],
  ): { value: string; label: string }[] =>
    values.map((value) => ({ value, label: t(`pay.file.marks.${value}`) }));

  return (
    <FormSheet
      form={{ ...form, submit: () => save(false) }}
      clash={edit.clash}
      title={t('pay.file.title')}
      submitLabel={t('common.save')}
      footer={
        <Button
          kind="soft"
          icon="download-outline"
          label={t('pay.file.saveAndDownload')}
          onPress={() => save(true)}
        />
      }
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="format"
        label={t('pay.file.format')}
        help={t(`pay.file.formatHelp.${format}`)}
        choices={fileFormats.map((value) => ({ value, label: t(`pay.file.formats.${value}`) }))}
      />
      {format === 'csv' && (
        <>
          <ChipsField
            form={form}
            name="separator"
            label={t('pay.file.separator')}
            choices={marks(separators)}
          />
          <ChipsField
            form={form}
            name="decimalMark"
            label={t('pay.file.decimalMark')}
            help={t('pay.file.marksHelp')}
            choices={marks(decimalMarks)}
          />
        </>
      )}
      {(format === 'adp' || errors.adpCompanyCode || errors.adpDoubleCode) &&
        (['adpCompanyCode', 'adpDoubleCode'] as const).map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`pay.file.${name}`)}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
      {(format === 'xlsx' || format === 'csv' || errors.columns) &&
        (showsColumns ? (
          <ColumnsField form={form} />
        ) : (
          <GroupedList>
            <ListRow
              title={t('pay.file.columns')}
              subtitle={titlesOf(columns)}
              onPress={() => setShowsColumns(true)}
            />
          </GroupedList>
        ))}
    </FormSheet>
  );
}
