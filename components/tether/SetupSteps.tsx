import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { listSetupSteps, type CameraChoice } from './camera-guides';

export function SetupSteps(choice: CameraChoice): ReactNode {
  const styles = useStyles();
  return (
    <Card gap={14}>
      {listSetupSteps(choice).map((step, index) => (
        <Row key={step} gap={12} align="flex-start" accessible>
          <Column align="center" justify="center" style={styles.number}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </Column>
          <Text variant="row" style={styles.step}>
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.brand, 0.12),
  },
  step: { paddingTop: 3 },
}));
