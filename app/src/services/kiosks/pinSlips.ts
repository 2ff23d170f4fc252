import type { IssuedPin } from '@gig/core/kiosks/schemas';
import Mustache from 'mustache';
import { t } from '../../locales/i18n';
import { printPage } from '../device/printPage';

// Twenty-one slips to a sheet of A4 or Letter.
const PAGE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>{{title}}</title>
<style>
  @page { margin: 10mm }
  body { margin: 0; font: 8pt/1.3 system-ui, sans-serif; color: black; background: white }
  article { display: inline-block; box-sizing: border-box; width: 33.3%; min-height: 36mm; padding: 3mm;
    vertical-align: top; border: 0.2mm dashed gray; break-inside: avoid }
  h2, p { margin: 0; overflow-wrap: anywhere }
  h2 { font-size: 11pt }
  strong { font-size: 20pt; letter-spacing: 1mm }
</style>
{{#pins}}<article>
  <p dir="auto">{{organisation}}</p>
  <h2 dir="auto">{{displayName}}</h2>
  <strong>{{pin}}</strong>
  <p>{{help}}</p>
</article>{{/pins}}`;

export function printPins(pins: readonly IssuedPin[], organisation: string): Promise<void> {
  const texts = { title: t('kiosks.issued.slipTitle'), help: t('kiosks.issued.slipHelp') };
  return printPage(Mustache.render(PAGE, { ...texts, organisation, pins }));
}
