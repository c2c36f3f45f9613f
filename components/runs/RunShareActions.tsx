import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { gaps } from '@/constants/layout';

interface RunShareActionsProps {
  runId: string;
  /** Opens a screen that reads the run from the phone's saved runs. */
  onOpen: (href: Href) => void;
}

export function RunShareActions({ runId, onOpen }: RunShareActionsProps): ReactNode {
  return (
    <Row gap={gaps.row} wraps>
      <Button
        label="Create art"
        icon="color-palette-outline"
        variant="tinted"
        onPress={() => onOpen(`/art/new?runId=${runId}`)}
        style={styles.button}
      />
      <Button
        label="Post"
        icon="paper-plane-outline"
        variant="tinted"
        onPress={() => onOpen(`/posts/new?runId=${runId}`)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
