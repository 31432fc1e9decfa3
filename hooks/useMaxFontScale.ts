import { createContext, use } from 'react';
import { maxFontScales, type TextVariant } from '@/styles/typography';

/** Limits the font scale inside a bar that stays on screen, so that the bar leaves room for the content. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function useMaxFontScale(variant: TextVariant): number | undefined {
  const variantLimit = variant === 'title' || variant === 'section' ? maxFontScales[variant] : undefined;
  return use(MaxFontScaleContext) ?? variantLimit;
}
