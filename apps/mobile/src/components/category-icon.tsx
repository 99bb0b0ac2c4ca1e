import type { Category } from '@single-shift/rules';
import { memo } from 'react';
import { View } from 'react-native';
import {
  BedDoubleIcon,
  BriefcaseIcon,
  CoffeeIcon,
  ConciergeBellIcon,
  GemIcon,
  type Icon,
  UtensilsIcon,
} from '../ui/icons';
import { space, useTheme } from '../ui/theme';

const ICONS: Record<Category, Icon> = {
  bridal: GemIcon,
  hotel_banquet: ConciergeBellIcon,
  hotel_cleaning: BedDoubleIcon,
  restaurant: UtensilsIcon,
  cafe: CoffeeIcon,
  other: BriefcaseIcon,
};

export const CategoryIcon = memo(function CategoryIcon({ category }: { category: Category }) {
  const { text, tint } = useTheme().colors.category[category];
  const Glyph = ICONS[category];
  return (
    <View style={{ backgroundColor: tint, borderRadius: space.md, padding: space.md }}>
      <Glyph color={text} size={26} />
    </View>
  );
});
