import { styled } from 'styled-components/native';

import { color, sizes, space } from 'App/Theme';

interface Spaced {
  $gap?: keyof typeof space;
}

/** Children one under another. */
export const Stack = styled.View<Spaced>`
  gap: ${({ $gap = 's' }) => space[$gap]}px;
`;

/** Children side by side; `$spread` pushes them to both ends. */
export const Inline = styled.View<Spaced & { $spread?: boolean; $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: center;
  justify-content: ${({ $spread }) => ($spread ? 'space-between' : 'flex-start')};
  column-gap: ${({ $gap = 's' }) => space[$gap]}px;
`;

/** Takes the room that its siblings leave. */
export const Fill = styled.View`
  flex: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${color('line')};
`;

/** The full width of a phone, and a centred column in a wide browser. */
export const columnStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;
