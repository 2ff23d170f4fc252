import { foldText, searchWords } from '@gig/core/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../services/api';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { OnWash } from '../theme/useWash';
import { Button } from './Button';
import { SearchInput } from './form/Input';
import { Icon } from './Icon';
import { Column } from './layout';
import { Sheet } from './Sheet';
import { NotLoaded } from './states';
import { Text } from './Text';
import { TouchableBlock } from './Touchable';

const SEARCH_FROM = 8;
const MAX_SHOWN = 60;

export interface Option {
  value: string;
  label: string;
  /** A line under the label, or chips. */
  detail?: ReactNode;
  /** The chips in words, for a screen reader. */
  hint?: string;
  /** More words that a search finds it by. */
  keywords?: string;
}

interface Props {
  title: string;
  options: readonly Option[];
  selected: readonly string[];
  multiple?: boolean;
  onChange: (selected: string[]) => void;
}

/** Those that hold every word, in any order. Labels with a word in full come first: India before Indianapolis. */
function findOptions(options: readonly Option[], search: string): Option[] {
  const words = searchWords(search);
  const [inFull, inPart]: [Option[], Option[]] = [[], []];
  for (const option of options) {
    const label = foldText(option.label);
    const text = `${label} ${foldText(option.keywords ?? '')}`;
    if (!words.every((word) => text.includes(word))) continue;
    (label.split(/[\s,]+/).some((word) => words.includes(word)) ? inFull : inPart).push(option);
  }
  return [...inFull, ...inPart];
}

export function OptionList({ title, options, selected, multiple, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const matches = findOptions(options, search);

  function choose(value: string): void {
    if (!multiple) onChange([value]);
    else
      onChange(selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value]);
  }

  return (
    <>
      {options.length >= SEARCH_FROM && <SearchInput value={search} onChange={setSearch} />}
      <Column gap="xs" role={multiple ? 'group' : 'radiogroup'} aria-label={title}>
        {matches.slice(0, MAX_SHOWN).map(({ value, label, detail, hint }) => {
          const isChosen = selected.includes(value);
          const [on, off] = multiple
            ? (['checkbox', 'square-outline'] as const)
            : (['radio-button-on', 'radio-button-off'] as const);
          return (
            <TouchableBlock
              key={value}
              label={label}
              hint={typeof detail === 'string' ? detail : hint}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => choose(value)}
              style={[
                {
                  flexDirection: 'row',
                  alignItems: 'center',
                  gap: space.md,
                  padding: space.md,
                  borderRadius: radius.control,
                },
                isChosen && { backgroundColor: colors.tones.accent.wash },
              ]}
            >
              <Icon name={isChosen ? on : off} size={22} ink={isChosen ? 'accent' : 'secondary'} />
              <Column grow gap="xs">
                <Text variant="rowTitle">{label}</Text>
                <OnWash value={isChosen}>
                  {typeof detail === 'string' ? <Text variant="secondary">{detail}</Text> : detail}
                </OnWash>
              </Column>
            </TouchableBlock>
          );
        })}
      </Column>
      {matches.length === 0 && <Text variant="secondary">{t('common.noMatches')}</Text>}
      {matches.length > MAX_SHOWN && (
        <Text variant="secondary">{t('common.searchForMore', { count: matches.length - MAX_SHOWN })}</Text>
      )}
    </>
  );
}

interface SheetProps extends Props {
  /** The read that some of the options wait for. */
  source?: Loadable<unknown>;
  onClose: () => void;
}

/** With `multiple` each press adds or removes one; otherwise it chooses and closes. */
export function PickerSheet({ onChange, onClose, source, ...list }: SheetProps): ReactElement {
  const { t } = useTranslation();
  function choose(selected: string[]): void {
    onChange(selected);
    if (!list.multiple) onClose();
  }
  return (
    <Sheet
      title={list.title}
      onClose={onClose}
      footer={list.multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      <OptionList {...list} onChange={choose} />
      {source && source.data === undefined && <NotLoaded error={source.error} retry={source.retry} />}
    </Sheet>
  );
}
