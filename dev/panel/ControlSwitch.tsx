import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { setDevControls, useDevControls, type DevControls } from '../controls';

interface ControlSwitchProps {
  name: Extract<keyof DevControls, `is${string}`>;
  icon: IconName;
  title: string;
}

export function ControlSwitch({ name, icon, title }: ControlSwitchProps): ReactNode {
  const isOn = useDevControls((controls) => controls[name]);
  return (
    <SwitchRow
      icon={icon}
      title={title}
      isOn={isOn}
      onChange={(value) => setDevControls({ [name]: value })}
    />
  );
}
