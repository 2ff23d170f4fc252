import { printAsync } from 'expo-print';

/** iOS reports a dialog that was closed with no printing as this failure. */
const NOT_PRINTED = 'ERR_PRINT_INCOMPLETE';

/** Opens the print dialog, which can also save a PDF, with a whole HTML page. Whoever made it has escaped users' text. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if ((error as { code?: string }).code !== NOT_PRINTED) throw error;
  }
}
