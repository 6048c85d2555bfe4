import { type ReactNode, useState } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { useOnce } from '@/components/ui/useOnce';
import { attempt } from '@/store/notices';
import { exportCsv } from '@/store/transfer';

export function ExportButton(): ReactNode {
  const { t } = useFormat();
  const [done, setDone] = useState<number>();
  const [run, isBusy] = useOnce(async () => {
    await attempt('share', () => exportCsv(setDone));
    setDone(undefined);
  });
  return (
    <>
      <Button
        testID="export-csv"
        kind="soft"
        icon="share-outline"
        label={t('transfer.export')}
        busy={isBusy}
        onPress={run}
      />
      {done !== undefined && <Progress label={t('transfer.exporting')} done={done} />}
    </>
  );
}
