import type { ComponentType, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

interface DropdownAlertProps {
  /** Hands over the function that shows it, which resolves once it has left again. */
  alert: (show: () => Promise<unknown>) => void;
  dismissInterval: number;
  updateStatusBar: boolean;
  animatedViewProps: ViewProps;
  children: ReactNode;
}

// The package ships source that our stricter compiler settings refuse, and the compiler does not follow `require`.
export const DropdownAlert: ComponentType<DropdownAlertProps> = require('react-native-dropdownalert').default;
