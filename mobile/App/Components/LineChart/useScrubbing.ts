import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/** Sideways travel, in points, after which a touch is a drag along the chart and no longer the start of a scroll. */
const DRAG_AFTER = 6;

/** Props for a view that tells where along its width a finger or the mouse is pressed. */
export function useScrubbing(
  onMove: (x: number) => void,
  onDragChange?: (isDragging: boolean) => void,
): ViewProps {
  const touch = useRef({ viewX: 0, startX: 0, isDragging: false });
  const end = (): void => onDragChange?.(false);

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, locationX } }) => {
      // Android measures `locationX` from whichever view is under the finger, so only the first one can be used.
      touch.current = { viewX: pageX - locationX, startX: pageX, isDragging: false };
      onMove(locationX);
    },
    onResponderMove: ({ nativeEvent: { pageX } }) => {
      if (!touch.current.isDragging && Math.abs(pageX - touch.current.startX) > DRAG_AFTER) {
        touch.current.isDragging = true;
        onDragChange?.(true);
      }
      onMove(pageX - touch.current.viewX);
    },
    onResponderTerminationRequest: () => !touch.current.isDragging,
    onResponderRelease: end,
    onResponderTerminate: end,
  };
}
