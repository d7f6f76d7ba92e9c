import type { ReactNode } from 'react';

import type { PixelIconName } from '@/constants/pixel-icons';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { AppText } from './app-text';
import { Card } from './card';
import { Column, Row } from './layout';
import { PixelIcon } from './pixel-icon';

export interface Feature {
  icon: PixelIconName;
  title: string;
  description: string;
}

/** Renders the icon and the text as siblings, for the parent's row to space. */
export function FeatureSummary({ icon, title, description }: Feature): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <PixelIcon name={icon} size={isShortWindow ? 36 : 48} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Column>
    </>
  );
}

export function FeatureList({ features }: { features: Feature[] }): ReactNode {
  return (
    <Card>
      {features.map((feature) => (
        <Row key={feature.title}>
          <FeatureSummary {...feature} />
        </Row>
      ))}
    </Card>
  );
}
