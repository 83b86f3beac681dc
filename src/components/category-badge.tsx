import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/domain/categories/category';
import { Icon } from '@/ui/icon';

import { getCategoryIcon } from './category-icons';

type CategoryBadgeProps = { category: Pick<Category, 'icon' | 'color'>; size?: number };

export function CategoryBadge({ category, size = 28 }: CategoryBadgeProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: category.color }]}>
      <Icon icon={getCategoryIcon(category.icon)} size={Math.round(size * 0.57)} color="onColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
