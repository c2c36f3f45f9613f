import type { ReactNode } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface PermissionDeniedProps {
  icon: IconName;
  title: string;
  message: string;
  /** An alternative that needs no permission. */
  children?: ReactNode;
}

export function PermissionDenied({ children, ...content }: PermissionDeniedProps): ReactNode {
  const { system } = useServices();
  return (
    <EmptyState {...content}>
      <Button label="Open Settings" icon="settings-outline" onPress={system.openSettings} />
      {children}
    </EmptyState>
  );
}
