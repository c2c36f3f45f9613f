import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { setDevControls, useDevControls, type DevControls } from '../controls';

interface ControlChipsProps<Name extends keyof DevControls> {
  name: Name;
  labels: Record<DevControls[Name] & string, string>;
}

/** One chip for each value of the control `name`. */
export function ControlChips<Name extends keyof DevControls>({
  name,
  labels,
}: ControlChipsProps<Name>): ReactNode {
  const selectedValue = useDevControls((controls) => controls[name]);
  return (
    <Row wraps style={{ columnGap: 8 }}>
      {Object.entries<string>(labels).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => setDevControls({ [name]: value })}
        />
      ))}
    </Row>
  );
}
