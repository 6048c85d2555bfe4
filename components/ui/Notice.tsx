import type { ReactNode } from 'react';
import { View } from 'react-native';

import { problemText } from '@/components/format/faults';
import { useFormat } from '@/components/format/useFormat';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Problem } from '@/store/notices';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  isProblem?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** A message in the page, with any buttons that answer it below. */
export function Notice({ text, isProblem = false, testID, children }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View
      role={isProblem ? 'alert' : 'status'}
      testID={isProblem ? 'problem' : testID}
      style={[styles.box, isProblem && styles.problem]}
    >
      <View style={layout.row}>
        <Icon
          name={isProblem ? 'alert-circle' : 'information-circle'}
          size={20}
          color={isProblem ? 'danger' : 'accent'}
        />
        <Text variant="small" style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ProblemNotice({ problem, children }: { problem: Problem; children?: ReactNode }): ReactNode {
  const { t } = useFormat();
  return (
    <Notice isProblem text={problemText(t, problem)}>
      {children}
    </Notice>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { padding: SPACE.gap, gap: SPACE.xs, borderRadius: RADIUS.md, backgroundColor: theme.accentTint },
  problem: { backgroundColor: theme.dangerTint },
}));
