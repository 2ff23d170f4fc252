import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { useScreenParams } from '../../navigation/go';
import { useCoverBoard } from '../../services/cover/board';
import { Board, hasTimes } from './Board';
import { FindCoverSheet } from './FindCoverSheet';

const NO_TARGET = { shiftId: undefined, templateId: undefined, day: undefined };

export function CoverScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ shiftId, templateId, day }, setParams] = useScreenParams<'home.cover'>();
  return (
    <Screen narrow title={t('cover.title')}>
      <Loaded from={useCoverBoard()}>
        {(board) =>
          hasTimes(board) || board.needCount > 0 ? (
            <Board board={board} onFind={setParams} />
          ) : (
            <EmptyState icon="moon-outline" hint={t('cover.allQuiet')} />
          )
        }
      </Loaded>
      {!!(shiftId ?? templateId) && (
        <FindCoverSheet target={{ shiftId, templateId, day }} onClose={() => setParams(NO_TARGET)} />
      )}
    </Screen>
  );
}
