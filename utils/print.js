import { printAsync } from 'expo-print';

/** Opens the system print dialog for `html`. The dialog also offers saving as a PDF. */
export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
