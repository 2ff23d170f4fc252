import type { ImportPreview } from '@gig/core/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { describeProblem } from './describe';

const LISTED = 5;

export function Problems({
  preview: { problems, problemCount },
  onCheckAgain,
}: {
  preview: ImportPreview;
  onCheckAgain: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (problemCount === 0) return null;
  // These have no cell to be marked in.
  const ofWholeFile = problems.filter(({ row }) => row === null);
  const listed = [...ofWholeFile, ...problems.filter(({ row }) => row !== null).slice(0, LISTED)];
  const more = problemCount - listed.length;
  return (
    <Callout
      tone="danger"
      title={t('imports.problems.title', { count: problemCount })}
      message={listed.map(describeProblem).join('\n')}
    >
      {more > 0 && (
        <Text variant="secondary" ink="danger">
          {t('imports.problems.more', { count: more })}
        </Text>
      )}
      {listed.length > ofWholeFile.length && (
        <Text variant="label" ink="danger">
          {t('imports.problems.help')}
        </Text>
      )}
      {ofWholeFile.some(({ reason }) => reason?.code === 'imports.seatLimit') && (
        <>
          <Text variant="label" ink="danger">
            {t('imports.problems.seats')}
          </Text>
          <Row>
            <Button
              kind="secondary"
              size="small"
              label={t('imports.problems.checkAgain')}
              onPress={onCheckAgain}
            />
          </Row>
        </>
      )}
    </Callout>
  );
}
