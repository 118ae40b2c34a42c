import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

export interface Feature {
  icon: IconName;
  iconColorHex: string;
  title: string;
  subtitle: string;
}

interface FeatureListProps {
  features: readonly Feature[];
}

export function FeatureList({features}: FeatureListProps): ReactElement {
  return (
    <View>
      {features.map(feature => (
        <ListRow key={feature.title} {...feature} />
      ))}
    </View>
  );
}
