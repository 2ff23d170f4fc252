import { MAX_STATEMENT_PHOTOS, type StatementPhoto } from '@gig/core/statements/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoment, joinFacts } from '../../locales/format';
import { useZoneOfBranch } from '../../services/branches/branches';
import { space } from '../../theme/tokens';
import { Thumbnail } from '../photos';

const SHOWN_AT_A_TIME = 12;

interface Props {
  branchId: string;
  photos: readonly StatementPhoto[];
  chosenIds: readonly string[];
  onChange: (ids: string[]) => void;
}

/** None is chosen at first: a photo goes to a client only when somebody has looked at it. */
export function StatementPhotos({ branchId, photos, chosenIds, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const zone = useZoneOfBranch()(branchId);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (photos.length === 0) return null;
  return (
    <Column gap="sm">
      <Heading level={3} variant="rowTitle">
        {t('reports.statement.photos')}
      </Heading>
      <Text variant="secondary">
        {t('reports.statement.chosen', { chosen: chosenIds.length, most: MAX_STATEMENT_PHOTOS })}
      </Text>
      {photos.slice(0, shown).map(({ id, taskId, title, addedAt }) => {
        const isChosen = chosenIds.includes(id);
        const when = formatMoment(addedAt, zone);
        return (
          <Touchable
            key={id}
            role="checkbox"
            label={joinFacts(title, when)}
            aria-checked={isChosen}
            disabled={!isChosen && chosenIds.length >= MAX_STATEMENT_PHOTOS}
            onPress={() =>
              onChange(isChosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
            }
            style={styles.photo}
          >
            <Row gap="md">
              <Thumbnail album={{ id: taskId }} photoId={id} size={88} />
              <Column grow gap="none">
                <Text variant="label" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="secondary">{when}</Text>
              </Column>
              <Icon name={isChosen ? 'checkbox' : 'square-outline'} ink={isChosen ? 'accent' : 'secondary'} />
            </Row>
          </Touchable>
        );
      })}
      {photos.length > shown && (
        <Button
          kind="secondary"
          label={t('reports.statement.morePhotos')}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { paddingRight: space.xs } });
