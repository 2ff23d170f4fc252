import { orgRoutes } from '@gig/core/orgs/routes';
import { moduleNames, type ModuleName } from '@gig/core/orgs/schemas';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Toggle } from '../../components/form/Toggle';
import { GroupedList } from '../../components/GroupedList';
import { IconSquare } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { AllSections } from '../../navigation/section';
import { perform } from '../../services/api';
import { useAttempt } from '../../services/api/useAttempt';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { readEffectOfSwitchingOff } from './switchingOff';

function ModuleToggle({ name }: { name: ModuleName }): ReactElement {
  const { t } = useTranslation();
  const isOn = useMembership().organisation.modules[name];
  const [wanted, setWanted] = useState(isOn);
  const [effect, setEffect] = useState<string>();
  const { attempt, busy } = useAttempt(showFailure);
  const section = use(AllSections).find(({ module }) => module === name);

  function save(value: boolean): Promise<unknown> {
    return perform(orgRoutes.change, { body: { modules: { [name]: value } } });
  }

  async function change(value: boolean): Promise<void> {
    setWanted(value);
    const toConfirm = value ? undefined : await readEffectOfSwitchingOff(name);
    if (toConfirm) setEffect(toConfirm);
    else await save(value);
  }

  return (
    <View style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
      <Toggle
        label={t(`${name}.title`)}
        help={t(`settings.modules.${name}`)}
        leading={section && <IconSquare name={section.icon} tone={section.tone} />}
        value={busy ? wanted : isOn}
        disabled={busy}
        onChange={(value) => void attempt(() => change(value))}
      />
      {!!effect && (
        <ConfirmSheet
          danger
          title={t('settings.modules.off.title', { name: t(`${name}.title`) })}
          message={effect}
          confirmLabel={t('settings.modules.off.confirm')}
          onConfirm={() => save(false)}
          onClose={() => setEffect(undefined)}
        />
      )}
    </View>
  );
}

export function ModulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('settings.modules.title')} subtitle={t('settings.modules.subtitle')}>
      <GroupedList>
        {moduleNames.map((name) => (
          <ModuleToggle key={name} name={name} />
        ))}
      </GroupedList>
      <Text variant="secondary">{t('settings.modules.keepsData')}</Text>
    </Screen>
  );
}
