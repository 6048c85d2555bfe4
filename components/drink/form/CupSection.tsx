import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePerKg } from '@/components/drink/usePerKg';
import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Text';
import { TextField, WHOLE_NUMBER_INPUT } from '@/components/ui/TextField';
import { DRINK_TYPES } from '@/constants/presets';
import { SPACE } from '@/constants/theme';
import { caffeineText, computedMg, readCaffeine, withCaffeine, withLookup, withType } from '@/domain/draft';

import { LookupSheet } from './LookupSheet';
import { bindField, type SectionProps } from './section';
import { ShotControls } from './ShotControls';

export function CupSection(section: SectionProps): ReactNode {
  const { draft, faults, update } = section;
  const format = useFormat();
  const { t, region } = format;
  const [isLookingUp, setLookingUp] = useState(false);
  const computed = computedMg(draft, region);
  const mg = readCaffeine(draft, region).value;
  const perKg = usePerKg(mg);
  const hasName = draft.drinkType === 'other' || draft.name !== '' || draft.touched.name;

  return (
    <Card title={t('form.drink')} style={styles.card}>
      <View role="radiogroup" aria-label={t('form.drink')} style={layout.wrap}>
        {DRINK_TYPES.map((type) => (
          <Chip
            key={type}
            testID={`type-${type}`}
            label={t(`drinkType.${type}`)}
            selected={type === draft.drinkType}
            onPress={() => update((current) => withType(current, type))}
          />
        ))}
      </View>
      {hasName && (
        <TextField {...bindField(section, format, 'name')} placeholder={t('form.namePlaceholder')} />
      )}
      <View style={layout.columns}>
        <TextField
          {...bindField(section, format, 'size')}
          {...WHOLE_NUMBER_INPUT}
          unit={t('unit.ml')}
          frameStyle={layout.fill}
        />
        <TextField
          {...WHOLE_NUMBER_INPUT}
          testID="field-caffeine"
          label={t('form.caffeine')}
          unit={t('unit.mg')}
          value={caffeineText(draft, region)}
          error={format.fault(faults.caffeine)}
          onChangeText={(text) => update((current) => withCaffeine(current, text))}
          frameStyle={layout.fill}
        />
      </View>
      {perKg !== undefined && (
        <Hint testID="per-kg" style={layout.rightText}>
          {perKg}
        </Hint>
      )}
      <ShotControls {...section} />
      <View style={layout.links}>
        <Button
          testID="open-lookup"
          kind="link"
          icon="search"
          label={t('lookup.open')}
          onPress={() => setLookingUp(true)}
        />
        {computed !== undefined && draft.typedCaffeine !== undefined && computed !== mg && (
          <Button
            testID="reset-caffeine"
            kind="link"
            label={t('form.resetCaffeine', { mg: computed })}
            onPress={() => update((current) => withCaffeine(current, undefined))}
          />
        )}
      </View>
      {isLookingUp && (
        <LookupSheet
          onClose={() => setLookingUp(false)}
          onChoose={(cup) => update((current) => withLookup(current, cup))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
