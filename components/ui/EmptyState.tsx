import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Hint, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={28} color="coffee" />
      <Text variant="strong" style={layout.centerText}>
        {title}
      </Text>
      {hint !== undefined && <Hint style={layout.centerText}>{hint}</Hint>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 6, padding: SPACE.md } });
