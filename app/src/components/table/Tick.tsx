import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, TARGET } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { Ticks } from './columns';

interface Props<Item> {
  /** What it ticks: one row, or all of them. */
  items: readonly Item[];
  /** Left out for all. */
  name?: string;
  ticks: Ticks<Item>;
}

export function Tick<Item extends { id: string }>({ items, name, ticks }: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  const own = items.filter((item) => ticks.allows?.(item) ?? true).map(({ id }) => id);
  if (own.length === 0) return null;
  const count = own.filter((id) => ticks.ids.has(id)).length;
  const isAll = count === own.length;

  function toggle(): void {
    const ids = new Set(ticks.ids);
    for (const id of own) {
      if (isAll) ids.delete(id);
      else ids.add(id);
    }
    ticks.onChange(ids);
  }

  return (
    <Touchable
      role="checkbox"
      label={name ? t('common.table.tick', { name }) : t('common.table.tickAll')}
      aria-checked={isAll || (count > 0 && 'mixed')}
      onPress={toggle}
      style={styles.tick}
    >
      <Icon
        name={isAll ? 'checkbox' : count > 0 ? 'remove-circle-outline' : 'square-outline'}
        ink={count > 0 ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { width: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.row },
});
