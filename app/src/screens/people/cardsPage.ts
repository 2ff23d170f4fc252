import type { Organisation } from '@gig/core/orgs/schemas';
import type { SignInCard } from '@gig/core/people/waysIn';
import Mustache from 'mustache';
import { renderSVG } from 'uqr';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { cardLink } from '../../services/people/waysIn';

/** Readers need four blank modules around a code, and paper gets creased. */
export const QR_OPTIONS = { ecc: 'M', border: 4 } as const;

// Eight to a sheet of A4 or Letter. Only the drawn code is not escaped.
const PAGE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>{{title}}</title>
<style>
  @page { margin: 10mm }
  body { margin: 0; font: 9pt/1.3 system-ui, sans-serif; color: black; background: white }
  article { display: inline-flex; align-items: center; gap: 1mm; box-sizing: border-box; width: 50%; min-height: 60mm;
    padding: 3mm 4mm 3mm 1mm; vertical-align: top; border: 0.2mm dashed gray; break-inside: avoid }
  svg { flex: none; width: 42mm; shape-rendering: crispEdges }
  h2, p { margin: 0 0 1.5mm; overflow-wrap: anywhere }
  h2 { font-size: 12pt; line-height: 1.15 }
</style>
{{#cards}}<article>{{{code}}}<div>
  <p dir="auto">{{organisation}}</p>
  <h2 dir="auto">{{name}}</h2>
  <p dir="auto">{{facts}}</p>
  <p>{{howTo}}</p>
  <p>{{terms}}</p>
</div></article>{{/cards}}`;

export interface PrintedCard extends SignInCard {
  /** What helps it reach the right hands. */
  facts: string;
}

export function cardsPage(
  cards: readonly PrintedCard[],
  { name, timeZone }: Organisation,
  forApp: boolean,
): string {
  return Mustache.render(PAGE, {
    title: t('people.cards.pageTitle', { organisation: name }),
    organisation: name,
    howTo: t('people.cards.howTo'),
    cards: cards.map((card) => ({
      name: card.displayName,
      facts: card.facts,
      code: renderSVG(cardLink(card, forApp), QR_OPTIONS),
      terms: t('people.cards.terms', { when: formatMoment(card.expiresAt, timeZone) }),
    })),
  });
}
