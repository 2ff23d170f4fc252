import type { ImportKind } from '@gig/core/imports/kinds';
import type { ImportPreview, ImportResult } from '@gig/core/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import { Column, Row } from '../../components/layout';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useImportProgress } from '../../services/imports/imports';
import { useLayout } from '../../theme/useLayout';
import { describeCounts } from './describe';

function Progress(): ReactElement {
  const { t } = useTranslation();
  const underWay = useImportProgress();
  return (
    <Column gap="xs">
      <Text variant="secondary">
        {underWay
          ? t('imports.waiting.storing', { done: underWay.done, total: underWay.total })
          : t('imports.waiting.checking')}
      </Text>
      <Meter share={underWay ? underWay.done / Math.max(1, underWay.total) : 0} />
    </Column>
  );
}

interface Props {
  kind: ImportKind;
  result: ImportResult;
  preview: ImportPreview;
  state: 'checking' | 'checked' | 'failed' | 'storing';
  /** Why the last press stored nothing. */
  failure: string | null;
  onConfirm: () => void;
}

/** The one button, beside what it will do or what it still waits for. */
export function ConfirmBar({ kind, result, preview, state, failure, onConfirm }: Props): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const count = result.created + result.updated;
  const openQuestions = preview.questions.filter(({ answer }) => answer === null).length;
  const isReady = preview.isReady && count > 0;

  function status(): string {
    if (state === 'checking') return t('imports.waiting.checking');
    if (openQuestions > 0) return t('imports.waiting.questions', { count: openQuestions });
    if (!preview.isReady) return t('imports.waiting.problems');
    return count > 0 ? describeCounts(result) : t('imports.waiting.nothing');
  }

  const Flow = isPhone ? Column : Row;
  return (
    <Flow gap={isPhone ? 'sm' : 'xl'}>
      <Column gap="xs" grow={!isPhone} role="status" aria-live="polite">
        <FieldError message={failure ?? undefined} />
        {state === 'storing' ? <Progress /> : <Text variant="label">{status()}</Text>}
      </Column>
      <Button
        label={isReady ? t(`imports.confirm.${kind}`, { count }) : t('imports.action')}
        busy={state === 'storing'}
        disabled={!isReady || state === 'checking' || state === 'failed'}
        onPress={onConfirm}
      />
    </Flow>
  );
}
