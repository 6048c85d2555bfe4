import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { useTheme } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: what it stands for is in a label. The box keeps its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: Props) {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={theme[color]} style={{ lineHeight: size }} />
    </View>
  );
});
