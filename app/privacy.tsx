import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { TopicList, type Topic } from '@/components/ui/TopicList';

const PUBLIC_TOPICS: Topic[] = [
  {
    icon: 'person-outline',
    title: 'Your profile and posts',
    text: 'Anyone signed in can see your name, photo, posts, comments, clubs and who you follow, unless you block them. Nobody sees your email address.',
  },
  {
    icon: 'map-outline',
    title: 'Runs you post',
    text: 'A post shows the title, date, distance, time and climb. Every part of the route within 300 m of your start or finish is removed first.',
  },
  {
    icon: 'image-outline',
    title: 'Photos you post',
    text: 'We remove the place, time and camera details stored in the file.',
  },
];

const PRIVATE_TOPICS: Topic[] = [
  {
    icon: 'navigate-outline',
    title: 'Your location and other runs',
    text: 'Location is used only while you record a run. Your runs, notes, records and territory are saved to your account, and no other runner can see them.',
  },
  {
    icon: 'scan-outline',
    title: 'Your selfie',
    text: "It's compared with the faces in the one event you chose, then discarded. It's never saved, and never used in another event.",
  },
  {
    icon: 'card-outline',
    title: 'Your payments',
    text: 'Card details go to the payment provider, not to us. Bank details for withdrawals are stored encrypted.',
  },
];

const CONTROL_TOPICS: Topic[] = [
  {
    icon: 'eye-off-outline',
    title: 'Race photos of you',
    text: 'We read the bibs and faces in race photos so that runners can find them. Open a photo of you to ask for its removal.',
  },
  {
    icon: 'trash-outline',
    title: 'Your account',
    text: 'Delete it in Settings at any time. Only records of payments remain, without your name.',
  },
];

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Your privacy" />}>
      <ScrollContent>
        <Section title="What others see" variant="overline">
          <TopicList topics={PUBLIC_TOPICS} />
        </Section>
        <Section title="What stays private" variant="overline">
          <TopicList topics={PRIVATE_TOPICS} />
        </Section>
        <Section title="What you can remove" variant="overline">
          <TopicList topics={CONTROL_TOPICS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
