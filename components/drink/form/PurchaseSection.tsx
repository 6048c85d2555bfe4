import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { CURRENCY_INPUT, DECIMAL_INPUT, TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { suggestBrands } from '@/domain/brands';
import { withBrand } from '@/domain/draft';
import { useLog } from '@/store/log';

import { bindField, type SectionProps } from './section';

const SUGGESTIONS = 4;

function BrandSuggestions({ draft, update }: SectionProps): ReactNode {
  const { region } = useFormat();
  const log = useLog((state) => state.log);
  const brands = useMemo(() => suggestBrands(log, draft.brand, SUGGESTIONS), [log, draft.brand]);
  if (brands.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
    >
      {brands.map((brand) => (
        <Chip
          key={brand.id}
          testID="brand-suggestion"
          label={brand.name}
          onPress={() => update((current) => withBrand(current, brand, log, region))}
        />
      ))}
    </ScrollView>
  );
}

export function PurchaseSection(section: SectionProps): ReactNode {
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <TextField
        {...bindField(section, format, 'brand')}
        placeholder={format.t('form.brandPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BrandSuggestions {...section} />
      <View style={layout.columns}>
        <TextField {...bindField(section, format, 'price')} {...DECIMAL_INPUT} frameStyle={layout.fill} />
        <TextField {...bindField(section, format, 'currency')} {...CURRENCY_INPUT} frameStyle={layout.fill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
