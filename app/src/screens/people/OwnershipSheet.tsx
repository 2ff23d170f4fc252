import { memberChanges } from '@gig/core/people/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { PickerField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches/branches';
import { handOverOwnership } from '../../services/people/people';
import { useMembership } from '../../stores/session';
import type { StepProps } from './StatusSheets';

const keptBranches = memberChanges.pick({ branchIds: true }).required();

/** An Owner needs no branch, and a manager with none oversees nobody, so it asks which they keep. */
export function OwnershipSheet({ member, onDone, onClose }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { member: self } = useMembership();
  const options = useManagedBranches().map(({ id, name }) => ({ value: id, label: name }));
  const hasBranches = options.length > 0;
  const name = member.displayName;
  const likely = self.branchIds.length > 0 ? self.branchIds : options.map(({ value }) => value);
  const form = useForm(keptBranches, { branchIds: likely }, async ({ branchIds }) => {
    await handOverOwnership(self, member, hasBranches ? branchIds : undefined);
    onDone();
    showToast({ title: t('people.handOver.done', { name }) });
  });
  const keepsNone = useWatch({ control: form.control, name: 'branchIds' }).length === 0;

  return (
    <FormSheet
      danger
      form={form}
      title={t('people.handOver.title', { name })}
      submitLabel={t('people.handOver.action')}
      onClose={onClose}
    >
      <Text>{t('people.handOver.message')}</Text>
      {hasBranches && (
        <PickerField
          multiple
          form={form}
          name="branchIds"
          label={t('people.handOver.branches')}
          noneLabel={t('people.noBranch')}
          options={options}
        />
      )}
      {hasBranches && keepsNone && <Callout tone="warning" message={t('people.handOver.noBranch')} />}
    </FormSheet>
  );
}
