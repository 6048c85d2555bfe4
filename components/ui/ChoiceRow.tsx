import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Hint, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  hint?: string;
  figure?: string;
}

/** One line of a sheet's list of things to choose from. */
export function ChoiceRow({ title, hint, figure, ...props }: Props): ReactNode {
  return (
    <Touchable {...props} style={layout.row}>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </View>
      {figure !== undefined && <Text variant="strong">{figure}</Text>}
    </Touchable>
  );
}
