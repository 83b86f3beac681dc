import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryBadge } from '@/components/category-badge';
import { getCategoryIcon } from '@/components/category-icons';
import type { Category } from '@/domain/categories/category';
import { CATEGORY_COLORS, CATEGORY_ICON_NAMES } from '@/domain/categories/category-appearance';
import { useServices } from '@/services/services';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/section';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const GRID_PADDING = 3;
const COLOR_OPTIONS = Object.entries(CATEGORY_COLORS).map(([label, value]) => ({ label, value }));
const ICON_OPTIONS = CATEGORY_ICON_NAMES.map((value) => ({
  label: value.replace(/-\d$/, '').replace('-', ' '),
  value,
}));

type ColorGridProps = { selectedColor: string; onSelect: (color: string) => void };

export function ColorGrid({ selectedColor, onSelect }: ColorGridProps): ReactNode {
  return (
    <OptionGrid
      title="Colour"
      options={COLOR_OPTIONS}
      selectedValue={selectedColor}
      onSelect={onSelect}
      renderOption={(color, isSelected) => (
        <View style={[styles.swatchRing, isSelected && { borderColor: color }]}>
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {isSelected && <Icon icon={Check} size={16} color="onColor" strokeWidth={2.5} />}
          </View>
        </View>
      )}
    />
  );
}

type IconGridProps = { category: Category; onSelect: (icon: string) => void };

export function IconGrid({ category, onSelect }: IconGridProps): ReactNode {
  return (
    <OptionGrid
      title="Icon"
      options={ICON_OPTIONS}
      selectedValue={category.icon}
      onSelect={onSelect}
      renderOption={(icon, isSelected) =>
        isSelected ? (
          <CategoryBadge category={category} size={36} />
        ) : (
          <Icon icon={getCategoryIcon(icon)} color="textSecondary" />
        )
      }
    />
  );
}

type OptionGridProps = {
  title: string;
  options: { label: string; value: string }[];
  selectedValue: string;
  onSelect: (value: string) => void;
  renderOption: (value: string, isSelected: boolean) => ReactNode;
};

function OptionGrid({
  title,
  options,
  selectedValue,
  onSelect,
  renderOption,
}: OptionGridProps): ReactNode {
  const { haptics } = useServices();
  const gridWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + GRID_PADDING);
  const columnStyle = gridWidth >= 8 * MIN_TOUCH_SIZE ? styles.eightColumns : styles.sixColumns;

  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({ label, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            onPress={() => {
              haptics.playFeedback('selection');
              onSelect(value);
            }}
            style={[styles.cell, columnStyle]}
          >
            {renderOption(value, value === selectedValue)}
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: GRID_PADDING,
    paddingVertical: 6,
  },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // Slightly under the exact fractions, so that rounding cannot wrap the last column.
  eightColumns: { width: '12.49%' },
  sixColumns: { width: '16.66%' },
  swatchRing: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  swatch: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
});
