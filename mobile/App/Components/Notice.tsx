import type { ReactElement } from 'react';

import type { ColorName } from 'App/Theme';

import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  tone: ColorName;
  children: string;
}

/** A line about what just happened, which screen readers announce. */
export function Notice({ icon, tone, children }: NoticeProps): ReactElement {
  return (
    <Inline role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" accessible>
      <Icon name={icon} size={22} tone={tone} />
      <Text tone={tone}>{children}</Text>
    </Inline>
  );
}
