import { printAsync } from 'expo-print';

/** In points. Android takes its margins from the document's `@page` rule, but iOS defaults to none. */
const IOS_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

/** Opens the system print dialog for `html`. The dialog also offers saving as a PDF. */
export async function printHtml(html) {
  try {
    await printAsync({ html, margins: IOS_MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
