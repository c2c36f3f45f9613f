import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { gaps, gutters } from '@/constants/layout';
import { WORKOUTS } from '@/lib/workouts/catalogue';
import { AllowanceLine } from './AllowanceLine';
import { WorkoutCard } from './WorkoutCard';

const FEATURED_COUNT = 6;
const CARD_WIDTH = 248;

export function FeaturedWorkouts(): ReactNode {
  return (
    <Column gap={gaps.row}>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text role="heading" variant="section">
            Guided workouts
          </Text>
          <AllowanceLine />
        </Column>
        <Button
          label="See all"
          accessibilityLabel="See all workouts"
          variant="text"
          size="small"
          onPress={() => router.push('/workouts')}
          style={styles.link}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + gaps.row}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {WORKOUTS.slice(0, FEATURED_COUNT).map((workout) => (
          <View key={workout.id} style={styles.card}>
            <WorkoutCard workout={workout} />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
  carousel: { flexGrow: 0, marginHorizontal: -gutters.list },
  cards: { gap: gaps.row, paddingHorizontal: gutters.list },
  card: { width: CARD_WIDTH },
});
