import type { KioskPerson, KioskRoster, KioskStanding } from '@gig/core/kiosks/schemas';
import { foldText, searchWords } from '@gig/core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { SearchInput } from '../../../components/form/Input';
import { Column, Row } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { EmptyState } from '../../../components/states';
import { Heading, Text } from '../../../components/Text';
import { useNow } from '../../../services/clock';
import { useTablet } from '../../../services/kiosks/connection';
import { standingOf } from '../../../services/kiosks/presses';
import { space } from '../../../theme/tokens';
import { describeStanding, nameOf } from './describe';
import { IDLE_MS, useIdle } from './useIdle';

const LEAST_CARD_WIDTH = 290;
const MOST_COLUMNS = 4;
const SEARCH_ABOVE = 12;

interface CardProps {
  person: KioskPerson;
  standing: KioskStanding;
  zone: string;
  onPress: () => void;
}

function NameCard({ person, standing, zone, onPress }: CardProps): ReactElement {
  return (
    <Card
      press={{ label: nameOf(person), onPress }}
      style={{ flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 80, padding: space.md }}
    >
      <Avatar name={person.displayName} size={48} />
      <Column grow gap="none">
        <Text variant="heroTitle">{nameOf(person)}</Text>
        {!!standing.inAt && (
          <Text variant="rowTitle" ink={standing.isOnBreak ? 'warning' : 'success'}>
            {describeStanding(standing, zone)}
          </Text>
        )}
      </Column>
    </Card>
  );
}

interface Props {
  roster: KioskRoster;
  onChoose: (person: KioskPerson) => void;
}

export function Names({ roster: { people, timeZone }, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [tablet, now] = [useTablet(), useNow()];
  const { width, fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  useIdle(typed ? IDLE_MS : null, typed, () => setTyped(''));
  if (people.length === 0) return <EmptyState icon="people-outline" hint={t('kiosks.tablet.nobody')} />;

  const words = searchWords(typed);
  const found = people.filter(({ displayName }) =>
    words.every((word) => foldText(displayName).includes(word)),
  );
  const columns = Math.min(MOST_COLUMNS, Math.max(1, Math.floor(width / (LEAST_CARD_WIDTH * fontScale))));
  const rows = Array.from({ length: Math.ceil(found.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => found[row * columns + column]),
  );
  const drawRow = (row: (KioskPerson | undefined)[]): ReactElement => (
    <Row gap="md" align="stretch" style={{ paddingBottom: space.md }}>
      {row.map((person, place) => (
        <View key={place} style={{ flex: 1, minWidth: 0 }}>
          {person && (
            <NameCard
              person={person}
              standing={standingOf(person, tablet, now)}
              zone={timeZone}
              onPress={() => onChoose(person)}
            />
          )}
        </View>
      ))}
    </Row>
  );

  return (
    <Column grow>
      <Heading level={2} variant="figure" ink="accent">
        {t('kiosks.tablet.tapName')}
      </Heading>
      {people.length > SEARCH_ABOVE && (
        <SearchInput value={typed} onChange={setTyped} label={t('kiosks.tablet.findName')} />
      )}
      <LongList
        items={rows}
        keyOf={([first]) => first?.id ?? ''}
        drawItem={drawRow}
        ListEmptyComponent={<Text ink="secondary">{t('common.noMatches')}</Text>}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}
