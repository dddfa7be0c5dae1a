import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED: ViewStyle = { opacity: 0.6 };

/** A button, unless given another role, that shows when it is pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />;
}
