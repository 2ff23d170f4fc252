import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { useUnloadQuestion } from './leavingPage';

/** Asks before Back takes away a screen on which something was typed. Draw what it returns. A sheet asks by itself. */
export function useLeaveGuard(isDirty: boolean, onDiscard: () => void): ReactElement | null {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<{ leave: () => void }>();
  usePreventRemove(isDirty, ({ data }) => setQuestion({ leave: () => navigation.dispatch(data.action) }));
  useUnloadQuestion(isDirty);
  if (!question) return null;
  return (
    <DiscardSheet
      onDiscard={() => {
        question.leave();
        onDiscard();
      }}
      onClose={() => setQuestion(undefined)}
    />
  );
}
