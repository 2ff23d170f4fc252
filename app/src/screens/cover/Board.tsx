import type { CoverBoard } from '@gig/core/cover/schemas';
import { timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useZone } from '../../services/clock';
import { BranchStanding } from './BranchStanding';
import { NeedList, type OnFind } from './NeedList';

const BRIEF = { branches: 8, people: 2, needs: 3 };

/** False for a firm that has set no shift and no start, whose Home stays the simple one. */
export function hasTimes({ branches }: CoverBoard): boolean {
  return branches.some(({ due, nextStart, overstayCount }) => due + overstayCount > 0 || nextStart);
}

/** `brief` shows the worst few, and leads to the rest. */
export function Board({
  board,
  brief,
  onFind,
}: {
  board: CoverBoard;
  brief?: boolean;
  onFind: OnFind;
}): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const limits = brief ? BRIEF : undefined;
  const { at, needCount } = board;
  const branches = board.branches.slice(0, limits?.branches);
  const needs = board.needs.slice(0, limits?.needs);
  const isCut =
    branches.length < board.branches.length ||
    branches.some(({ absentCount, overstayCount }) => Math.max(absentCount, overstayCount) > BRIEF.people);
  const showAll = (): void => go('home.cover', {});
  return (
    <>
      {hasTimes(board) && (
        <Section
          title={t('cover.sites')}
          trailing={<Text variant="secondary">{t('cover.asOf', { time: timeIn(at, zone) })}</Text>}
        >
          <GroupedList>
            {branches.map((branch) => (
              <BranchStanding
                key={branch.branchId ?? ''}
                branch={branch}
                at={at}
                limit={limits?.people}
                onFind={onFind}
              />
            ))}
            {brief && isCut && <ListRow title={t('cover.showAll')} onPress={showAll} />}
          </GroupedList>
        </Section>
      )}
      <NeedList needs={needs} onFind={onFind}>
        {needCount > needs.length &&
          (brief ? (
            <ListRow title={t('cover.allNeeds', { count: needCount })} onPress={showAll} />
          ) : (
            <ListRow title={t('cover.andMore', { count: needCount - needs.length })} />
          ))}
      </NeedList>
    </>
  );
}
