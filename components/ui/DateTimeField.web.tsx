import { type ReactNode, useState } from 'react';

import { SPACE, TOUCH_TARGET, TYPE } from '@/constants/theme';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldFrame } from './FieldFrame';
import { useTheme } from './theme';

export function DateTimeField({ mode, value, onChange, testID, ...frame }: DateTimeFieldProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame} isFocused={isFocused}>
      <input
        type={mode}
        data-testid={testID}
        aria-label={frame.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...TYPE.body,
          flex: 1,
          minWidth: 0,
          height: TOUCH_TARGET,
          padding: `0 0 0 ${SPACE.gap}px`,
          border: 0,
          outline: 0,
          background: 'none',
          color: theme.text,
          colorScheme: theme.scheme,
          fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </FieldFrame>
  );
}
