import type { WeekCopy } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, type Action } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Sheet } from '../../../components/Sheet';
import { showFailure, showToast } from '../../../components/Toast';
import { go } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { copyLastWeek } from '../../../services/schedule/shifts';
import { useLayout } from '../../../theme/useLayout';

/** In the header: buttons on a desktop, and behind one elsewhere. `week` is that in view, if one is. */
export function Tools({ week }: { week: WeekCopy | undefined }): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { attempt } = useAttempt(showFailure);
  const [isOpen, setOpen] = useState(false);

  async function copy(body: WeekCopy): Promise<void> {
    const { added, skipped } = await copyLastWeek(body);
    showToast({
      tone: added > 0 ? 'success' : 'info',
      title: added > 0 ? t('schedule.copy.added', { count: added }) : t('schedule.copy.nothing'),
      message:
        skipped > 0
          ? t('schedule.copy.skipped', { count: skipped })
          : added > 0
            ? undefined
            : t('schedule.copy.why'),
    });
  }

  const tools: Action[] = [
    {
      label: t('schedule.named.heading'),
      icon: 'pricetags-outline',
      onPress: () => go('schedule.templates'),
    },
    { label: t('schedule.pattern.heading'), icon: 'repeat-outline', onPress: () => go('schedule.patterns') },
    { label: t('imports.action'), icon: 'cloud-upload-outline', onPress: () => go('schedule.import') },
  ];
  if (week)
    tools.unshift({
      label: t('schedule.copy.action'),
      icon: 'copy-outline',
      onPress: () => void attempt(() => copy(week)),
    });

  if (isDesktop)
    return (
      <>
        {tools.map((tool) => (
          <Button key={tool.label} {...tool} kind="secondary" size="small" />
        ))}
      </>
    );
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('schedule.tools')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('schedule.tools')} onClose={() => setOpen(false)}>
          <GroupedList>
            {tools.map(({ label, icon, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                tone="green"
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </GroupedList>
        </Sheet>
      )}
    </>
  );
}
