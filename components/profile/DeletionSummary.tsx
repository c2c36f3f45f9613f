import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { TopicList, type Topic } from '@/components/ui/TopicList';
import { useUser } from '@/contexts/AccountContext';

const DELETED_TOPICS: Topic[] = [
  {
    icon: 'person-outline',
    title: 'Your profile and posts',
    text: 'Your name, email, photo, posts, comments, likes and followers.',
  },
  {
    icon: 'footsteps-outline',
    title: 'Your running',
    text: 'Every run and record, your run art, territory, goals and challenges.',
  },
  {
    icon: 'images-outline',
    title: 'Your purchases and bib alerts',
    text: "Save the photos you've bought first. You can't download them afterwards.",
  },
];

const DELETED_PHOTOGRAPHER_TOPIC: Topic = {
  icon: 'camera-outline',
  title: 'Your photos and presets',
  text: 'Your photos go off sale. Any still waiting to upload from this phone are deleted too.',
};

const KEPT_TOPICS: Topic[] = [
  {
    icon: 'people-outline',
    title: 'Clubs you created',
    text: 'Each passes to its longest-standing member. An empty club is deleted.',
  },
  {
    icon: 'receipt-outline',
    title: 'Records of payments',
    text: 'We keep the amounts, without your name.',
  },
];

const KEPT_PHOTOGRAPHER_TOPIC: Topic = {
  icon: 'calendar-outline',
  title: 'Sold photos and shared events',
  text: 'Buyers keep the photos they paid for. A shared event passes to another of its photographers.',
};

/** What deleting the account removes and what it leaves. */
export function DeletionSummary(): ReactNode {
  const isPhotographer = useUser().roles.includes('photographer');
  return (
    <>
      <Section title="Deleted for good">
        <TopicList
          color="danger"
          topics={isPhotographer ? [...DELETED_TOPICS, DELETED_PHOTOGRAPHER_TOPIC] : DELETED_TOPICS}
        />
      </Section>
      <Section title="What stays">
        <TopicList
          topics={isPhotographer ? [...KEPT_TOPICS, KEPT_PHOTOGRAPHER_TOPIC] : KEPT_TOPICS}
        />
      </Section>
    </>
  );
}
