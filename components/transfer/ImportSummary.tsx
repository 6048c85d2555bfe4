import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Hint, Text } from '@/components/ui/Text';
import type { ImportPreview } from '@/store/transfer';

import { refusalLines } from './refusals';

interface Props {
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

/** What an import would do, before anything is written. */
export function ImportSummary({ preview, onConfirm, onCancel }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const counted = (count: number) => ({ count, amount: format.number(count) });
  return (
    <Sheet title={t('transfer.import')} onClose={onCancel}>
      <View testID="import-summary" style={layout.stack}>
        <Text variant="strong">{`${t('transfer.toAdd', counted(preview.toAdd))} `}</Text>
        {preview.alreadyHere > 0 && (
          <Text>{`${t('transfer.alreadyHere', counted(preview.alreadyHere))} `}</Text>
        )}
        {preview.atNoon > 0 && <Text>{`${t('transfer.atNoon', counted(preview.atNoon))} `}</Text>}
        {preview.refusals.length > 0 && (
          <Text color="danger">{`${t('transfer.refused', counted(preview.refusals.length))} `}</Text>
        )}
        {refusalLines(format, preview.refusals).map((line) => (
          <Hint key={line}>{`${line} `}</Hint>
        ))}
        <View style={layout.buttons}>
          <Button
            testID="cancel"
            kind="soft"
            label={t('common.cancel')}
            onPress={onCancel}
            style={layout.half}
          />
          <Button
            testID="confirm"
            label={t(preview.toAdd > 0 ? 'transfer.confirm' : 'common.done')}
            onPress={onConfirm}
            style={layout.half}
          />
        </View>
      </View>
    </Sheet>
  );
}
