import { type ReactNode, useState } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { importDrinks, type ImportPreview, previewImport } from '@/store/transfer';

import { ImportSummary } from './ImportSummary';

type Stage =
  | { name: 'idle' }
  | { name: 'reading' | 'writing'; done: number }
  | { name: 'summary'; preview: ImportPreview }
  | { name: 'imported'; added: number }
  | { name: 'failed'; error: unknown };

/** Takes an import from the file picker to the disk, and shows below itself how it stands. */
export function ImportButton({ label }: { label: string }): ReactNode {
  const { t, number } = useFormat();
  const [stage, setStage] = useState<Stage>({ name: 'idle' });
  const fail = (error: unknown): void => setStage({ name: 'failed', error });

  function pick(): void {
    setStage({ name: 'idle' });
    previewImport((done) => setStage({ name: 'reading', done })).then(
      (preview) => preview && setStage({ name: 'summary', preview }),
      fail,
    );
  }
  function confirm(preview: ImportPreview): void {
    const show = (done: number): void => setStage({ name: 'writing', done });
    show(0);
    importDrinks(preview, show).then((added) => setStage({ name: 'imported', added }), fail);
  }

  return (
    <>
      <Button
        testID="import-csv"
        kind="soft"
        icon="download-outline"
        label={label}
        disabled={'done' in stage}
        onPress={pick}
      />
      {'done' in stage && <Progress label={t(`transfer.${stage.name}`)} done={stage.done} />}
      {stage.name === 'summary' && (
        <ImportSummary
          preview={stage.preview}
          onConfirm={() => confirm(stage.preview)}
          onCancel={() => setStage({ name: 'idle' })}
        />
      )}
      {stage.name === 'imported' && (
        <Notice
          testID="import-done"
          text={t('transfer.added', { count: stage.added, amount: number(stage.added) })}
        />
      )}
      {stage.name === 'failed' && <ProblemNotice problem={{ attempt: 'import', error: stage.error }} />}
    </>
  );
}
