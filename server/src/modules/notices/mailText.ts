import type { Notice } from '@gig/core/notices/schemas';
import { wordsOf } from '@gig/core/notices/words';
import type { Organisation } from '@gig/core/orgs/schemas';
import { linkBase, type Mail } from '../../platform/mail.ts';
import type { Settings } from '../../platform/settings.ts';

/** Plain text alone, so that nothing that people typed can become markup. */
export function composeMail(
  settings: Settings,
  organisation: Organisation,
  notices: readonly Notice[],
): Pick<Mail, 'subject' | 'text'> {
  const lines = notices
    .map(wordsOf)
    .map(({ title, detail }) => [title.message, detail].filter(Boolean).join(': '));
  const more = lines.length > 1 ? ` (and ${lines.length - 1} more)` : '';
  const base = linkBase(settings);
  return {
    subject: `${organisation.name}: ${lines[0]}${more}`,
    text: [
      ...lines,
      '',
      `Open: ${base}/notices`,
      `Choose what is mailed to you: ${base}/notices/preferences`,
    ].join('\n'),
  };
}
