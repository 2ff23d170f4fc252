import { columnKeys, columnTitles, type ColumnKey } from '@gig/core/pay/fileColumns';
import type { PayFileSettings } from '@gig/core/pay/fileSchemas';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { TextField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { Column, Row } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';

/** Chooses, orders and renames the file's columns. */
export function ColumnsField({ form }: { form: Form<PayFileSettings> }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control: form.control, name: 'columns' });
  const { errors } = useFormState({ control: form.control, name: 'columns' });
  const [isAdding, setAdding] = useState(false);
  const nameOf = (key: ColumnKey): string => t(`pay.file.columnNames.${key}`);
  const unused = columnKeys.filter((key) => !fields.some((field) => field.key === key));

  function add([chosen]: string[]): void {
    const key = unused.find((each) => each === chosen);
    if (key) append({ key, title: columnTitles[key] }, { shouldFocus: false });
  }

  return (
    <Column>
      <Text variant="secondary">{t('pay.file.columnsHelp')}</Text>
      {fields.map(({ id, key }, place) => (
        <Row key={id} gap="xs" align="flex-end">
          <Column grow>
            <TextField form={form} name={`columns.${place}.title`} label={nameOf(key)} autoCorrect={false} />
          </Column>
          <IconButton
            kind="plain"
            icon="arrow-up"
            label={t('pay.file.moveUp', { name: nameOf(key) })}
            disabled={place === 0}
            onPress={() => swap(place, place - 1)}
          />
          <IconButton
            kind="plain"
            icon="close"
            label={t('pay.file.remove', { name: nameOf(key) })}
            disabled={fields.length === 1}
            onPress={() => remove(place)}
          />
        </Row>
      ))}
      <FieldError message={errors.columns?.message} />
      {unused.length > 0 && (
        <Button kind="soft" icon="add" label={t('pay.file.add')} onPress={() => setAdding(true)} />
      )}
      {isAdding && (
        <PickerSheet
          title={t('pay.file.add')}
          options={unused.map((key) => ({ value: key, label: nameOf(key) }))}
          selected={[]}
          onChange={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Column>
  );
}
