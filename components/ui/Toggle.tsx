import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

// The switch only shows the state. `inert` keeps the browser's hidden checkbox out of the tab order.
const SHOWN_ONLY = { 'aria-hidden': true, inert: true };

/** A switch whose label is part of its target. */
export function Toggle({ label, value, onChange, testID }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!value)}
      style={layout.spread}
    >
      <Text style={layout.shrink}>{label}</Text>
      <View {...SHOWN_ONLY} style={layout.untouchable}>
        <Switch value={value} trackColor={{ true: theme.accent, false: theme.track }} {...WHITE_THUMB} />
      </View>
    </Touchable>
  );
}

const WHITE_THUMB = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };
