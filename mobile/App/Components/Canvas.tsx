import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';

interface CanvasProps extends ViewProps {
  /** What the picture shows, for screen readers. */
  label: string;
  width: number;
  height: number;
}

const styles = StyleSheet.create({
  canvas: {
    pointerEvents: 'box-only',
    // In a browser, a sideways drag is ours and must neither pan the page nor select the labels.
    ...Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none' } }),
  },
});

/** Zero until the canvas has been laid out. */
export function useCanvasWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  // A hidden tab reports no width, which is no reason to draw again.
  return { width, onLayout: ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known) };
}

/** A drawing as wide as its column. */
export function Canvas({ label, width, height, children, ...view }: CanvasProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[styles.canvas, { height }]} {...view}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
