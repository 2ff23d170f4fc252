import type { ImportKind } from '@gig/core/imports/kinds';
import type { ImportResult } from '@gig/core/imports/schemas';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ImportFile } from '../../services/imports/imports';
import { Finished } from './Finished';
import { Review } from './Review';
import { Source } from './Source';

/** Each kind is a screen of the section that shows its records, so Back leads to them. */
const kindOfScreen = {
  'people.import': 'people',
  'branches.import': 'branches',
  'settings.importHolidays': 'holidays',
  'schedule.import': 'shifts',
} as const satisfies Record<string, ImportKind>;

export function ImportScreen(): ReactElement {
  const kind = kindOfScreen[useRoute().name as keyof typeof kindOfScreen];
  const [file, setFile] = useState<ImportFile>();
  const [stored, setStored] = useState<ImportResult>();

  if (stored) return <Finished kind={kind} result={stored} />;
  if (file)
    return <Review kind={kind} file={file} onStored={setStored} onStartAgain={() => setFile(undefined)} />;
  return <Source kind={kind} onFile={setFile} />;
}
