/** The icon and colours of each Learn category. */
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/theme';
import type { PebbleGradient } from '@/constants/artwork';
import type { ArticleCategory } from '@/lib/learn/articles';

export const CATEGORY_APPEARANCE: Record<
  ArticleCategory,
  { icon: IconName; tone: Tone; gradient: PebbleGradient }
> = {
  characteristics: { icon: 'bulb-outline', tone: 'warning', gradient: 'mood5' },
  coping: { icon: 'leaf-outline', tone: 'success', gradient: 'mood4' },
  support: { icon: 'compass-outline', tone: 'primary', gradient: 'mood2' },
  supporters: { icon: 'people-outline', tone: 'support', gradient: 'mood1' },
};
