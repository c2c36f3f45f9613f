import type { ReactNode } from 'react';
import { artColors } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { StatRow, Title } from './figures';
import { Masthead, SafeArea, Scrim } from './parts';
import { Box } from './primitives';
import { RouteSpace } from './route-parts';

export function MinimalTemplate(content: ArtContent): ReactNode {
  const { title, stats, hasPhoto } = content;
  return (
    <>
      {hasPhoto && <Scrim height={195} />}
      <SafeArea gap={12}>
        <RouteSpace content={content} height={290} />
        <Title fontSize={27} letterSpacing={-0.4}>
          {title}
        </Title>
        <StatRow stats={stats} fontSize={25} />
        <Box height={0.7} backgroundColor={artColors.hairline} />
        <Masthead {...content} />
      </SafeArea>
    </>
  );
}
