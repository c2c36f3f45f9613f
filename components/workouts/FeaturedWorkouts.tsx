import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SeeAllButton } from '@/components/runs/SeeAllButton';
import { Section } from '@/components/ui/Section';
import { gaps, gutters } from '@/constants/layout';
import { WORKOUTS } from '@/lib/workouts/catalogue';
import { AllowanceLine } from './AllowanceLine';
import { WorkoutCard } from './WorkoutCard';

const FEATURED_COUNT = 6;
const CARD_WIDTH = 248;

export function FeaturedWorkouts(): ReactNode {
  return (
    <Section
      title="Guided workouts"
      action={
        <SeeAllButton
          accessibilityLabel="See all workouts"
          onPress={() => router.navigate('/workouts')}
        />
      }
    >
      <AllowanceLine />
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
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
  carousel: { flexGrow: 0, marginHorizontal: -gutters.list },
  cards: { gap: gaps.row, paddingHorizontal: gutters.list },
  card: { width: CARD_WIDTH },
});
