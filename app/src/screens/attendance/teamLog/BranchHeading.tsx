import type { LogLine } from '@gig/core/attendance/log';
import { msBetween, plusMs, timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import type { Axis } from './axis';
import { columns } from './LogRow';

/** `line` is the first of its branch. */
export function BranchHeading({ line, axis }: { line: LogLine; axis: Axis }): ReactElement | null {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { modules } = useMembership().organisation;
  const { branchName, timeZone } = line;
  const title = joinFacts(
    modules.branches && (branchName ?? t('attendance.where.noBranch')),
    nameOtherZone(timeZone, useZone()),
  );
  if (!title && !isDesktop) return null;
  const { from, to } = axis;
  const hours = [from, plusMs(from, msBetween(from, to) / 2), to];
  return (
    <Row
      gap="md"
      style={{ paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: isDesktop ? space.lg : 0 }}
    >
      <View style={columns.name}>
        {!!title && (
          <Heading level={2} variant="section">
            {title}
          </Heading>
        )}
      </View>
      {isDesktop && (
        <>
          <View style={columns.worked} />
          <Row aria-hidden style={[columns.bar, { justifyContent: 'space-between' }]}>
            {hours.map((at) => (
              <Text key={at} variant="tiny" ink="secondary">
                {timeIn(at, timeZone)}
              </Text>
            ))}
          </Row>
          <View style={columns.chips} />
        </>
      )}
    </Row>
  );
}
