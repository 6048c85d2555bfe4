import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, RADIUS, SPACE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { primary: 'onAccent', soft: 'accent', link: 'accent', danger: 'danger' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={busy} {...props} style={[styles.base, styles[kind], style]}>
      {busy && <ActivityIndicator aria-hidden color={theme[INK[kind]]} />}
      {icon && !busy && <Icon name={icon} size={18} color={INK[kind]} />}
      <Text variant="strong" color={INK[kind]} style={[layout.shrink, layout.centerText]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'accent', style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[layout.center, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.sm,
  },
  primary: { backgroundColor: theme.accent, minHeight: 50, paddingHorizontal: SPACE.lg },
  soft: { backgroundColor: theme.accentTint },
  danger: { backgroundColor: theme.dangerTint },
  link: { paddingHorizontal: 0, justifyContent: 'flex-start', alignSelf: 'flex-start' },
}));
