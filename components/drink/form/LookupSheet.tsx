import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { joinFacts } from '@/components/format/format';
import { useFormat } from '@/components/format/useFormat';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { lookUp, type LookupResult } from '@/domain/lookup';
import { useLog } from '@/store/log';
import { useIsOnline } from '@/store/network';

interface Props {
  onChoose: (result: LookupResult) => void;
  onClose: () => void;
}

export function LookupSheet({ onChoose, onClose }: Props): ReactNode {
  const { t, mg } = useFormat();
  const isOnline = useIsOnline();
  const log = useLog((state) => state.log);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const results = useMemo(() => lookUp(log, query), [log, query]);

  const header = (
    <>
      <TextField
        autoFocus
        testID="field-lookup"
        label={t('lookup.search')}
        placeholder={t('lookup.placeholder')}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {!isOnline && (
        <Notice text={t('lookup.offline')}>
          <Hint>{t('lookup.offlineHint')}</Hint>
        </Notice>
      )}
    </>
  );
  return (
    <Sheet title={t('lookup.open')} header={header} onClose={onClose}>
      {results.map((result) => (
        <ChoiceRow
          key={`${result.source}/${result.customName}`}
          testID="lookup-result"
          title={result.customName}
          hint={joinFacts(t('unit.amountMl', { ml: result.sizeMl }), result.source ?? t('lookup.own'))}
          figure={mg(result.caffeineMg)}
          onPress={() => {
            onChoose(result);
            onClose();
          }}
        />
      ))}
      {results.length === 0 && (
        <EmptyState icon="search" title={t('lookup.none')} hint={t('lookup.noneHint')} />
      )}
    </Sheet>
  );
}
