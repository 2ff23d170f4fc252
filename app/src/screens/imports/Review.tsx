import type { ImportKind } from '@gig/core/imports/kinds';
import type { ImportChoices, ImportResult } from '@gig/core/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/states';
import { wordMessage } from '../../locales/messages';
import { explain } from '../../services/api/http';
import { useAttempt } from '../../services/api/useAttempt';
import { runImport, type ImportFile } from '../../services/imports/imports';
import { usePreview } from '../../services/imports/usePreview';
import { ConfirmBar } from './ConfirmBar';
import { Problems } from './Problems';
import { Questions } from './Questions';
import { ReadingChoices } from './ReadingChoices';
import { Rows } from './Rows';

interface Props {
  kind: ImportKind;
  file: ImportFile;
  onStored: (result: ImportResult) => void;
  onStartAgain: () => void;
}

export function Review({ kind, file, onStored, onStartAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<ImportChoices>({});
  const checkAgain = (): void => setChoices((same) => ({ ...same }));
  const { result, error, isChecking } = usePreview(kind, file, choices);
  // Somebody may have changed something since the preview, and a new one shows what.
  const storing = useAttempt(checkAgain);
  const preview = result?.preview;

  const footer = result && preview && (
    <ConfirmBar
      kind={kind}
      result={result}
      preview={preview}
      state={storing.busy ? 'storing' : isChecking ? 'checking' : error ? 'failed' : 'checked'}
      failure={storing.error}
      onConfirm={() => void storing.attempt(async () => onStored(await runImport(kind, file, choices)))}
    />
  );
  const startAgain = (
    <HeaderButton
      icon="refresh-outline"
      label={t('imports.source.another')}
      disabled={storing.busy}
      onPress={onStartAgain}
    />
  );

  return (
    <Screen
      title={t(`imports.title.${kind}`)}
      subtitle={file.name || t('imports.source.pasted')}
      trailing={startAgain}
      footer={footer}
    >
      {error && (
        <Callout
          tone="danger"
          message={explain(error)}
          action={{ label: t('common.retry'), onPress: checkAgain }}
        />
      )}
      {!preview && !error && <Skeleton />}
      {preview && (
        <Column style={storing.busy && { pointerEvents: 'none' }}>
          <ReadingChoices kind={kind} preview={preview} choices={choices} onChange={setChoices} />
          <Questions
            questions={preview.questions}
            answers={choices.answers ?? {}}
            onAnswer={(id, answer) =>
              setChoices({ ...choices, answers: { ...choices.answers, [id]: answer } })
            }
          />
          <Problems preview={preview} onCheckAgain={checkAgain} />
          {preview.notes.length > 0 && (
            <Callout tone="info" message={preview.notes.map(wordMessage).join('\n')} />
          )}
          <Rows preview={preview} />
        </Column>
      )}
    </Screen>
  );
}
