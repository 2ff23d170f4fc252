import { MAX_FILE_MB, type ImportKind } from '@gig/core/imports/kinds';
import { importRoutes } from '@gig/core/imports/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { IconSquare } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAttempt } from '../../services/api/useAttempt';
import { chooseFile } from '../../services/device/chooseFile';
import type { ImportFile } from '../../services/imports/imports';
import { space } from '../../theme/tokens';

export function Source({
  kind,
  onFile,
}: {
  kind: ImportKind;
  onFile: (file: ImportFile) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { attempt, error } = useAttempt();
  const [typed, setTyped] = useState('');
  const [isTooLarge, setTooLarge] = useState(false);

  function fits(size: number): boolean {
    const isOver = size > importRoutes[kind].consumes.maxBytes;
    setTooLarge(isOver);
    return !isOver;
  }

  async function choose(): Promise<void> {
    const file = await chooseFile();
    if (file && fits(file.size))
      await attempt(async () => onFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }));
  }

  function takeCells(text: string): void {
    const bytes = new TextEncoder().encode(text);
    if (fits(bytes.length)) onFile({ name: '', bytes });
  }

  /** Several lines at once are a paste. They never stay in the box, which would be slow with thousands. */
  function change(text: string): void {
    if (typed === '' && text.trim().includes('\n')) takeCells(text);
    else setTyped(text);
  }

  const failure = isTooLarge ? t('imports.source.tooLarge', { size: MAX_FILE_MB }) : error;
  return (
    <Screen narrow title={t(`imports.title.${kind}`)} subtitle={t('imports.subtitle')}>
      {!!failure && <Callout tone="danger" message={failure} />}
      <Card style={{ alignItems: 'center', paddingVertical: space.xl }}>
        <IconSquare name="document-text-outline" tone="green" size={52} />
        <Text center>{t(`imports.source.${kind}`)}</Text>
        <Button icon="folder-open-outline" label={t('imports.source.choose')} onPress={() => void choose()} />
        <Text variant="secondary" center>
          {t('imports.source.formats', { size: MAX_FILE_MB })}
        </Text>
      </Card>
      <Field label={t('imports.source.paste')} help={t('imports.source.pasteHelp')}>
        <Input
          multiline
          label={t('imports.source.paste')}
          autoCorrect={false}
          autoCapitalize="none"
          value={typed}
          onChangeText={change}
        />
      </Field>
      {!!typed.trim() && (
        <Button kind="soft" label={t('imports.source.show')} onPress={() => takeCells(typed)} />
      )}
    </Screen>
  );
}
