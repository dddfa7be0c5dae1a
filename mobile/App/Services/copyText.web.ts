// react-native-web's clipboard also works on a plain HTTP address, where the browser's own does not.
import { Clipboard } from 'react-native';

export async function copyText(text: string): Promise<boolean> {
  return Boolean(Clipboard.setString(text) as unknown);
}
