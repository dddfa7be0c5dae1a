import { styled } from 'styled-components/native';

import { color, sizes } from 'App/Theme';

export const MapFrame = styled.View`
  width: 100%;
  overflow: hidden;
  border-width: 1px;
  border-radius: ${sizes.radius}px;
  border-color: ${color('line')};
`;
