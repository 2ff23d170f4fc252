import { wholePercent } from '@gig/core/reports/rates';
import { t as translate } from '../../../locales/i18n';

export function formatRate(rate: number | null): string {
  return rate === null
    ? translate('reports.dash')
    : translate('reports.percent', { percent: wholePercent(rate) });
}

export function formatPart(part: number, whole: number): string {
  return whole === 0 ? translate('reports.dash') : translate('reports.partOf', { part, whole });
}
