import type { ReactNode } from 'react';
import { TestPaymentSheet } from '../stand-ins/TestPaymentSheet';
import { DevPanel } from './DevPanel';

/** Everything that dev/ draws above the app. `children` go in the panel. */
export function DevOverlay({ children }: { children?: ReactNode }): ReactNode {
  return (
    <>
      <DevPanel>{children}</DevPanel>
      <TestPaymentSheet />
    </>
  );
}
