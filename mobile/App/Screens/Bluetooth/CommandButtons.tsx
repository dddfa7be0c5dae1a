import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ActionButton } from 'App/Components/ActionButton';
import type { Command } from 'App/Services/Bluetooth/ScaleSession';
import { space } from 'App/Theme';

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${space.s}px;
`;

const GridButton = styled(ActionButton)`
  flex: 1 1 40%;
`;

interface CommandButtonsProps {
  disabled: boolean;
  asking: Command | null;
  onAsk: (command: Command) => void;
  onHistory: () => void;
}

export function CommandButtons({ disabled, asking, onAsk, onHistory }: CommandButtonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Grid>
      {(['measure', 'history', 'version', 'settings'] as const).map((command) => (
        <GridButton
          key={command}
          label={t(`bluetooth.commands.${command}`)}
          disabled={disabled}
          busy={command === asking}
          onPress={command === 'history' ? onHistory : () => onAsk(command)}
        />
      ))}
    </Grid>
  );
}
