import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../components/KeyFigure';
import { go } from '../../navigation/go';
import type { HomeParts } from '../../navigation/section';
import { useHome } from '../../services/home';

function Figures(): ReactElement | null {
  const { t } = useTranslation();
  const count = useHome().data?.branchCount;
  return count === undefined ? null : (
    <KeyFigure
      icon="business-outline"
      tone="blue"
      figure={String(count)}
      name={t('branches.title')}
      onPress={() => go('branches.main')}
    />
  );
}

export const branchesHomeParts: HomeParts = { order: 90, Figures };
