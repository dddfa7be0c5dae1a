import { Share } from 'react-native';

/** Opens the share sheet, which offers Copy. True only where the text is known to be on the clipboard. */
export async function copyText(text: string): Promise<boolean> {
  await Share.share({ message: text });
  return false;
}
