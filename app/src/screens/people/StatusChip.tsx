import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { toneOf } from '../../theme/tones';
import type { RosterEntry } from './roster';

export function StatusChip({ status }: Pick<RosterEntry, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  return status === 'active' ? null : <Chip label={t(`people.${status}`)} tone={toneOf.member[status]} />;
}
