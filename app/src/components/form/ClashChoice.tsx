import type { Values } from '@gig/core/edits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** How to name each field, and to word its value if that is not plain text or a number. */
export type FieldWords<Fields> = {
  [Name in keyof Fields]?: { label: string; show?: (value: Fields[Name]) => string };
};

export interface Clash {
  title?: string;
  mine: Values;
  theirs: Values;
  words: FieldWords<Values>;
  /** Gets the fields in which the person keeps their own value. */
  onSettle: (kept: string[]) => void;
  onBack?: () => void;
}

const sides = ['theirs', 'yours'] as const;

/** Two people's values for the same fields, side by side. Neither is chosen for the person. */
export function ClashChoice({ title, mine, theirs, words, onSettle, onBack }: Clash): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Record<string, (typeof sides)[number]>>({});
  const names = Object.keys(theirs);

  return (
    <Column gap="lg">
      <Callout tone="warning" title={title ?? t('common.clash.title')} message={t('common.clash.message')} />
      {names.map((name) => {
        const { label: field = name, show = (value: unknown) => String(value ?? '') } = words[name] ?? {};
        return (
          <Column key={name} gap="sm" role="radiogroup" aria-label={field}>
            <Text variant="rowTitle">{field}</Text>
            <Row gap="md" align="stretch">
              {sides.map((side) => {
                const whose = t(`common.clash.${side}`);
                const value = show((side === 'theirs' ? theirs : mine)[name]) || t('common.clash.empty');
                const isChosen = chosen[name] === side;
                return (
                  <Card
                    key={side}
                    shape="listCard"
                    tone={isChosen ? 'accent' : undefined}
                    style={{ flex: 1 }}
                    press={{
                      role: 'radio',
                      'aria-checked': isChosen,
                      label: t('common.clash.choice', { field, whose, value }),
                      onPress: () => setChosen({ ...chosen, [name]: side }),
                    }}
                  >
                    <Row>
                      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} ink="accent" />
                      <Text variant="secondary">{whose}</Text>
                    </Row>
                    <Text>{value}</Text>
                  </Card>
                );
              })}
            </Row>
          </Column>
        );
      })}
      <Button
        label={t('common.clash.save')}
        disabled={names.some((name) => !chosen[name])}
        onPress={() => onSettle(names.filter((name) => chosen[name] === 'yours'))}
      />
      {onBack && <Button kind="secondary" label={t('common.keepEditing')} onPress={onBack} />}
    </Column>
  );
}
