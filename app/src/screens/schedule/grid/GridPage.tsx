import type { PlannedShift } from '@gig/core/calendar/shifts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Capsule, ChoiceChips, ScrollRow } from '../../../components/Capsules';
import { Card } from '../../../components/Card';
import { SearchInput } from '../../../components/form/Input';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/states';
import { useScreenParams } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { useTheme } from '../../../theme/useTheme';
import { BranchFilter } from '../../branches';
import { OutcomeNote } from '../board/OutcomeNote';
import { PeriodStepper, usePeriod } from '../board/Period';
import { usePlacing } from '../board/usePlacing';
import type { PageProps, PlanView } from '../board/view';
import { formatTimes, timesOf, toneOfTimes } from '../describe';
import { DeleteShiftSheet } from '../shift/ShiftSheet';
import { Grid } from './Grid';
import { HAS_POINTER } from './surface';
import { useHand, type Hand } from './useHand';

/** The named shifts to place with one tap each, and the shift that was cut or copied. */
function Palette({ view, hand: { held, hold } }: { view: PlanView; hand: Hand }): ReactElement {
  const { t } = useTranslation();
  const named = new Map(view.branches.flatMap(({ templates }) => templates).map((each) => [each.name, each]));
  return (
    <ScrollRow>
      {held && held.kind !== 'named' && (
        <Capsule
          role="checkbox"
          selected
          icon={held.kind === 'cut' ? 'cut-outline' : 'copy-outline'}
          label={formatTimes(timesOf(held.shift))}
          onPress={() => hold(undefined)}
        />
      )}
      {[...named].map(([name, template]) => {
        const isHeld = held?.kind === 'named' && held.name === name;
        return (
          <Capsule
            key={name}
            role="checkbox"
            icon="brush-outline"
            tone={toneOfTimes(template)}
            label={t('schedule.grid.place', { name })}
            selected={isHeld}
            onPress={() => hold(isHeld ? undefined : { kind: 'named', name })}
          />
        );
      })}
    </ScrollRow>
  );
}

/** The last dates stay in view while the next load, so that the rows keep their place. */
function useLastLoaded(read: PageProps['view']): PageProps['view'] {
  const [last, setLast] = useState(read.data);
  if (read.data && read.data !== last) setLast(read.data);
  return read.data || read.error ? read : { ...read, data: last };
}

/** The schedule at a desk or on a tablet. */
export function GridPage({ frame, view: read, publish, firstSteps, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const today = useToday();
  const [params, setParams] = useScreenParams<'schedule.main'>();
  const { range, isMonth, show } = usePeriod();
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const [deleted, setDeleted] = useState<PlannedShift>();
  const view = useLastLoaded(read);
  const placing = usePlacing(view.data?.plan);
  const hand = useHand(view.data, placing, setDeleted);
  const hint = t(`schedule.grid.hints.${hand.held?.kind ?? (HAS_POINTER ? 'keys' : 'taps')}`);

  // The first draft must move nothing under the pointer: Publish keeps its place, and the first steps have gone.
  return (
    <Screen {...frame} fill>
      <Row wrap>
        <View style={styles.stepper}>
          <PeriodStepper />
        </View>
        {(today < range.from || today > range.to) && (
          <Button kind="secondary" size="small" label={t('common.today')} onPress={() => show(undefined)} />
        )}
        {isDesktop && (
          <ChoiceChips
            label={t('schedule.period.label')}
            choices={(['week', 'month'] as const).map((value) => ({
              value,
              label: t(`schedule.period.${value}.name`),
            }))}
            value={isMonth ? 'month' : 'week'}
            onChange={(chosen) => setParams({ view: chosen === 'month' ? chosen : undefined })}
          />
        )}
        <BranchFilter value={params.branch} onChange={(branch) => setParams({ branch })} />
        <View style={styles.search}>
          <SearchInput value={search} onChange={setSearch} label={t('schedule.grid.search')} />
        </View>
        {publish || (
          <Button
            disabled
            kind="secondary"
            size="small"
            label={t('schedule.publish.nothing')}
            onPress={() => undefined}
          />
        )}
      </Row>
      {children}
      {!hand.held && firstSteps}
      <Loaded from={view}>
        {(loaded) => (
          <Card style={styles.card}>
            <Grid view={loaded} hand={hand} search={search} />
            <Row gap="md" style={[styles.bar, { borderColor: colors.hairline }]}>
              <View style={styles.palette}>
                <Palette view={loaded} hand={hand} />
              </View>
              <OutcomeNote outcome={placing.outcome} hint={hint} />
            </Row>
            {deleted && (
              <DeleteShiftSheet plan={loaded.plan} shift={deleted} onClose={() => setDeleted(undefined)} />
            )}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { width: 290 },
  search: { flexGrow: 1, flexBasis: 120 },
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  bar: { minHeight: 61, borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  palette: { maxWidth: '50%' },
});
