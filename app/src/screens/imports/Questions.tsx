import { day } from '@gig/core/fields';
import type { ImportQuestion } from '@gig/core/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Capsules';
import { Card } from '../../components/Card';
import { ClockInput } from '../../components/form/ClockInput';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { Picker } from '../../components/form/Picker';
import { Icon } from '../../components/Icon';
import { Column, Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { wordMessage } from '../../locales/messages';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** At a desk they stand side by side, which keeps the rows in view. */
const CARD_WIDTH = 330;
const MOST_CHIPS = 6;
/** More options than this, or longer ones, would be cut off as chips. */
const LONGEST_CHIP = 36;

function Examples({ rows }: { rows: string[][] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      style={{ backgroundColor: colors.inset, borderRadius: radius.control, padding: space.md }}
    >
      {rows.map((cells, index) => (
        <Text key={index} variant="secondary" ink="text" numberOfLines={2}>
          {cells.join('  |  ')}
        </Text>
      ))}
    </Column>
  );
}

interface Props {
  question: ImportQuestion;
  answer: string;
  onAnswer: (answer: string) => void;
}

function TypedAnswer({ question, answer, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(question.options.some(({ value }) => value === answer) ? '' : answer);
  const isTimes = question.typed === 'times';
  const label = t(isTimes ? 'imports.questions.times' : 'imports.questions.text');
  const asked = wordMessage(question);

  function send(): void {
    if (typed.trim() && typed.trim() !== answer) onAnswer(typed.trim());
  }

  return (
    <Field label={label}>
      <Row style={{ maxWidth: 420 }}>
        <Column grow>
          <Input
            label={`${asked} ${label}`}
            placeholder={isTimes ? t('imports.questions.timesExample') : undefined}
            autoCorrect={false}
            maxLength={200}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={send}
            onBlur={send}
          />
        </Column>
        <Button
          kind="soft"
          label={t('imports.questions.use')}
          spokenLabel={t('imports.questions.useFor', { question: asked })}
          onPress={send}
        />
      </Row>
    </Field>
  );
}

function DateAnswer({ question, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const label = t('imports.questions.date');
  function change(date: string): void {
    setTyped(date);
    if (day.safeParse(date).success) onAnswer(date);
  }
  return (
    <Field label={label}>
      <Column style={{ maxWidth: 420 }}>
        <ClockInput mode="date" label={`${wordMessage(question)} ${label}`} value={typed} onChange={change} />
      </Column>
    </Field>
  );
}

function Question(props: Props): ReactElement {
  const { question, answer, onAnswer } = props;
  const asked = wordMessage(question);
  const isOpen = question.answer === null;
  const options = question.options.map((option) => ({ value: option.value, label: wordMessage(option) }));
  const fitsChips =
    options.length <= MOST_CHIPS && options.every(({ label }) => label.length <= LONGEST_CHIP);
  return (
    <Card shape="listCard" style={{ flexGrow: 1, flexShrink: 1, flexBasis: CARD_WIDTH }}>
      <Row align="flex-start">
        <Icon
          name={isOpen ? 'help-circle-outline' : 'checkmark-circle'}
          ink={isOpen ? 'warning' : 'success'}
        />
        <Text variant="rowTitle">{asked}</Text>
      </Row>
      {question.examples.length > 0 && <Examples rows={question.examples} />}
      {options.length > 0 &&
        (fitsChips ? (
          <ChoiceChips label={asked} choices={options} value={answer} onChange={onAnswer} />
        ) : (
          <Picker
            label={asked}
            options={options}
            selected={[answer]}
            onChange={([chosen = '']) => onAnswer(chosen)}
          />
        ))}
      {question.typed && (question.typed === 'date' ? <DateAnswer {...props} /> : <TypedAnswer {...props} />)}
    </Card>
  );
}

/** One that is answered stays, so that a slip can be put right. */
export function Questions({
  questions,
  answers,
  onAnswer,
}: {
  questions: readonly ImportQuestion[];
  answers: Record<string, string>;
  onAnswer: (id: string, answer: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <Section title={t('imports.questions.title')}>
      <Row wrap gap="md" align="stretch">
        {questions.map((question) => (
          <Question
            key={question.id}
            question={question}
            answer={answers[question.id] ?? question.answer ?? ''}
            onAnswer={(answer) => onAnswer(question.id, answer)}
          />
        ))}
      </Row>
    </Section>
  );
}
